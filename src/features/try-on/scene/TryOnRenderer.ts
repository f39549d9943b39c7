import {
  Camera,
  Group,
  LinearSRGBColorSpace,
  Mesh,
  NoToneMapping,
  ShaderMaterial,
  type Texture,
  Vector2,
  Vector3,
  type WebGLRenderer,
  type WebGLRenderTarget,
} from 'three';
import type { Placement } from '../placement';
import type { FacePose } from '../pose/facePose';
import { placeFrame } from '../pose/framePose';
import { CAMERA_DISTANCE_MM, unprojectPixel } from '../pose/photoCamera';
import type { PhotoRegion, Size } from '../pose/viewRegion';
import { createFaceGeometry, updateFaceGeometry } from './faceGeometry';
import { FaceShadow } from './FaceShadow';
import { FrameLayer, getFrameRegion } from './FrameLayer';
import { FrameMeshes, type StyledFrame } from './FrameMeshes';
import { ImageQuad } from './ImageQuad';

export interface PosedPhoto extends Size {
  /** Its first row is the top of the photo. */
  texture: Texture;
  pose: FacePose;
}

export interface TryOnPicture {
  photo: PosedPhoto;
  /** Null draws the photo alone. */
  frame: StyledFrame | null;
  placement: Placement;
  region: PhotoRegion;
}

/** Close together, because Android's screen has a 16-bit depth buffer. */
const NEAR_PLANE_MM = CAMERA_DISTANCE_MM - 250;
const FAR_PLANE_MM = CAMERA_DISTANCE_MM + 400;

/** Draws a photo, the frame's shadow and the frame. It owns their GPU resources. */
export class TryOnRenderer {
  private readonly camera = new Camera();
  private readonly frameMeshes = new FrameMeshes();
  private readonly faceGeometry = createFaceGeometry();
  private readonly occluderMaterial = new ShaderMaterial({
    colorWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 8,
  });
  private readonly shadow = new FaceShadow(this.faceGeometry);
  private readonly photoQuad = new ImageQuad(-1);
  private readonly frameLayer = new FrameLayer(1);
  private readonly layerHead = this.createHead();
  private readonly outputHead = this.createHead().add(this.shadow.mesh);
  private readonly layerScene = new Group().add(this.layerHead, this.frameMeshes.group);
  private readonly outputScene = new Group().add(
    this.photoQuad.mesh,
    this.outputHead,
    this.frameLayer.quad.mesh,
  );
  private readonly photoTextures = new Set<Texture>();
  private pose: FacePose | null = null;

  constructor(private readonly renderer: WebGLRenderer) {
    this.photoQuad.uvTransform.set(0, 1, 1, -1);
    this.shadow.mesh.frustumCulled = false;
    // The shaders write sRGB themselves. With the settings that three uses for a render target,
    // each one is compiled once for both the screen and the targets.
    renderer.outputColorSpace = LinearSRGBColorSpace;
    renderer.toneMapping = NoToneMapping;
    renderer.setClearColor(0, 0);
    renderer.debug.onShaderError = (context, program) => {
      throw new Error(`A shader did not compile: ${context.getProgramInfoLog(program)}`);
    };
  }

  /** Draws `picture` over the whole of `target`, or of the screen when `target` is null. */
  render(picture: TryOnPicture, target: WebGLRenderTarget | null = null): void {
    const { renderer } = this;
    const { photo, frame, region } = picture;
    this.frameMeshes.setFrame(frame);
    if (frame) {
      const { width } = target ?? renderer.getDrawingBufferSize(new Vector2());
      this.renderFramePasses(picture, frame, width);
    }
    this.frameLayer.quad.mesh.visible = frame !== null;
    this.outputHead.visible = frame !== null && photo.pose.hasMarkers;
    // Both photos stay on the GPU, so that switching between them decodes nothing.
    this.photoTextures.add(photo.texture);
    const photoRegion = { left: 0, top: 0, width: photo.width, height: photo.height };
    this.photoQuad.setImage(photo.texture, photoRegion, region);

    renderer.setRenderTarget(target);
    renderer.render(this.outputScene, this.aimCamera(photo.pose, region));
    renderer.setRenderTarget(null);
  }

  dispose(): void {
    [
      this.frameMeshes,
      this.faceGeometry,
      this.occluderMaterial,
      this.shadow,
      this.photoQuad,
      this.frameLayer,
      ...this.photoTextures,
    ].forEach(resource => resource.dispose());
  }

  private renderFramePasses(
    { photo: { pose }, placement, region: outputRegion }: TryOnPicture,
    { model }: StyledFrame,
    outputWidthPx: number,
  ): void {
    const { renderer, frameMeshes } = this;
    if (pose !== this.pose) {
      this.pose = pose;
      updateFaceGeometry(this.faceGeometry, pose.mesh);
    }
    const framePose = placeFrame(pose, model.spanMm, placement);
    frameMeshes.setPose(framePose, pose.yawDeg);
    for (const head of [this.layerHead, this.outputHead]) {
      framePose.headMatrix.decompose(head.position, head.quaternion, head.scale);
    }

    frameMeshes.setShadowPass(true);
    const headCentre = new Vector3(0, 0, -30).applyMatrix4(framePose.headMatrix);
    this.shadow.renderMap(renderer, frameMeshes.group, headCentre);
    frameMeshes.setShadowPass(false);

    const region = getFrameRegion(pose.camera, model, framePose);
    const layout = { region, outputRegion, outputWidthPx };
    this.frameLayer.render(renderer, this.layerScene, this.aimCamera(pose, region), layout);
  }

  /** A group with the face mesh as an occluder that writes only depth. */
  private createHead(): Group {
    const occluder = new Mesh(this.faceGeometry, this.occluderMaterial);
    return new Group().add(Object.assign(occluder, { frustumCulled: false }));
  }

  /** Sets the projection to the off-centre frustum that shows exactly `region`. */
  private aimCamera({ camera }: FacePose, { left, top, width, height }: PhotoRegion): Camera {
    const start = unprojectPixel(camera, [left, top], NEAR_PLANE_MM);
    const end = unprojectPixel(camera, [left + width, top + height], NEAR_PLANE_MM);
    const { projectionMatrix } = this.camera;
    projectionMatrix.makePerspective(start.x, end.x, start.y, end.y, NEAR_PLANE_MM, FAR_PLANE_MM);
    return this.camera;
  }
}
