import {
  Color,
  DoubleSide,
  FrontSide,
  Group,
  MathUtils,
  Mesh,
  type ShaderMaterial,
  type Texture,
  Vector2,
  Vector3,
} from 'three';
import type { FrameModel } from '../model/frameModel';
import type { Surface } from '../model/surfaces';
import type { FramePose } from '../pose/framePose';
import { createBlendedMaterial } from './createMaterial';
import { FRAME_FRAGMENT_SHADER, FRAME_VERTEX_SHADER } from './frameShader';
import { SHADOW_DEPTH_RANGE_MM } from './FaceShadow';

/** A model with one surface for each of its parts. */
export interface StyledFrame {
  model: FrameModel;
  surfaces: Surface[];
}

/**
 * The face mesh is only an estimate, so depth is biased by these millimetres (front, temple): the
 * face never cuts into the near side of the frame, and the far temple never shows on the cheek.
 */
const NEAR_CLEARANCE = new Vector2(40, 40);
const FRONTAL_CLEARANCE = new Vector2(40, 0);
const FAR_CLEARANCE = new Vector2(3, -40);
/** The yaw range over which the clearances change from frontal to near and far. */
const TURN_RANGE_DEG = [8, 25] as const;

function getRenderOrder({ isLens, opacity }: Surface): number {
  return 1 + Number(opacity < 1) + Number(isLens);
}

/** The meshes of the frame being tried on. */
export class FrameMeshes {
  readonly group = Object.assign(new Group(), { matrixAutoUpdate: false });
  private frame: StyledFrame | null = null;
  /** Reused from frame to frame, because disposing them all would delete the compiled program. */
  private readonly materials: ShaderMaterial[] = [];
  private readonly sharedUniforms = {
    templeShifts: { value: [new Vector3(), new Vector3()] },
    clearances: { value: [new Vector2(), new Vector2()] },
    isShadowPass: { value: false },
    shadowDepthRange: { value: SHADOW_DEPTH_RANGE_MM },
  };

  /** Frees the GPU copies of whatever `frame` does not share with the previous one. */
  setFrame(frame: StyledFrame | null): void {
    const previous = this.frame;
    if (frame === previous) {
      return;
    }
    this.frame = frame;
    this.group.clear();
    frame?.model.parts.forEach(({ geometry, isDoubleSided }, index) => {
      const surface = frame.surfaces[index];
      const mesh = new Mesh(geometry, this.configureMaterial(index, surface, isDoubleSided));
      this.group.add(
        Object.assign(mesh, { frustumCulled: false, renderOrder: getRenderOrder(surface) }),
      );
    });

    if (previous?.model !== frame?.model) {
      previous?.model.parts.forEach(part => part.geometry.dispose());
    }
    const textures = frame?.surfaces.map(surface => surface.texture) ?? [];
    previous?.surfaces
      .filter(({ texture }) => !textures.includes(texture))
      .forEach(({ texture }) => texture?.dispose());
  }

  setPose({ frameMatrix, ears, displacementMm }: FramePose, yawDeg: number): void {
    this.group.matrix.copy(frameMatrix);
    this.group.matrixWorldNeedsUpdate = true;
    const turn = MathUtils.smoothstep(Math.abs(yawDeg), ...TURN_RANGE_DEG);
    const nearIndex = yawDeg < 0 ? 0 : 1;
    const { templeShifts, clearances } = this.sharedUniforms;
    ears.forEach((ear, index) => {
      templeShifts.value[index].subVectors(ear, this.frame?.model.earRests?.[index] ?? ear);
      const turnedClearance = index === nearIndex ? NEAR_CLEARANCE : FAR_CLEARANCE;
      clearances.value[index].lerpVectors(FRONTAL_CLEARANCE, turnedClearance, turn);
      // A front that is dragged toward the face must not sink into it.
      clearances.value[index].x += 1.5 * displacementMm;
    });
  }

  setShadowPass(isShadowPass: boolean): void {
    this.sharedUniforms.isShadowPass.value = isShadowPass;
  }

  dispose(): void {
    this.setFrame(null);
    this.materials.forEach(material => material.dispose());
  }

  private configureMaterial(
    index: number,
    surface: Surface,
    isDoubleSided: boolean,
  ): ShaderMaterial {
    this.materials[index] ??= createBlendedMaterial({
      vertexShader: FRAME_VERTEX_SHADER,
      fragmentShader: FRAME_FRAGMENT_SHADER,
      uniforms: {
        ...this.sharedUniforms,
        colour: { value: new Color() },
        colourMap: { value: null as Texture | null },
        hasColourMap: { value: false },
        opacity: { value: 1 },
        metalness: { value: 0 },
        roughness: { value: 0 },
        isLens: { value: false },
      },
    });
    const material = this.materials[index];
    const { texture, ...values } = surface;
    const uniformValues = { ...values, colourMap: texture, hasColourMap: texture !== null };
    for (const [name, value] of Object.entries(uniformValues)) {
      material.uniforms[name].value = value;
    }
    material.side = isDoubleSided ? DoubleSide : FrontSide;
    material.depthWrite = !surface.isLens;
    return material;
  }
}
