import {
  Box2,
  type Camera,
  type Object3D,
  Vector2,
  Vector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';
import type { FrameModel } from '../model/frameModel';
import type { FramePose } from '../pose/framePose';
import { type PhotoCamera, projectPoint } from '../pose/photoCamera';
import type { PhotoRegion } from '../pose/viewRegion';
import { ImageQuad } from './ImageQuad';

const MAX_WIDTH_PX = 2560;
const MAX_HEIGHT_PX = 1280;
/** The target grows in steps of this size, so that a gesture seldom reallocates it. */
const SIZE_STEP_PX = 256;
const MAX_SUPERSAMPLING = 2;
/** Covers a temple's bow and thickness. */
const MARGIN_MM = 10;

/** Returns the region of the photo that the posed frame can cover. */
export function getFrameRegion(
  camera: PhotoCamera,
  { frontBounds: { min, max } }: FrameModel,
  { frameMatrix, ears }: FramePose,
): PhotoRegion {
  const corners = [min.x, max.x].flatMap(x =>
    [min.y, max.y].flatMap(y => [min.z, max.z].map(z => new Vector3(x, y, z))),
  );
  const pixels = [...corners, ...ears].map(
    point => new Vector2(...projectPoint(camera, point.clone().applyMatrix4(frameMatrix))),
  );
  const marginPx = MARGIN_MM * camera.pixelsPerMm * frameMatrix.getMaxScaleOnAxis();
  const bounds = new Box2().setFromPoints(pixels).expandByScalar(marginPx);
  const { width, height } = bounds.getSize(new Vector2());
  return { left: bounds.min.x, top: bounds.min.y, width, height };
}

function growSize(currentPx: number, requiredPx: number): number {
  return Math.max(currentPx, SIZE_STEP_PX * Math.ceil(requiredPx / SIZE_STEP_PX));
}

/**
 * Android has no multisampling, so the frame is drawn enlarged into a target and then reduced onto
 * the photo. Only the frame's own region is drawn, and the target has a 24-bit depth buffer.
 */
export class FrameLayer {
  readonly quad: ImageQuad;
  private readonly target = new WebGLRenderTarget();

  constructor(renderOrder: number) {
    this.quad = new ImageQuad(renderOrder);
    this.target.scissorTest = true;
  }

  /** `camera` shows `region`. The output shows `outputRegion` across `outputWidthPx`. */
  render(
    renderer: WebGLRenderer,
    scene: Object3D,
    camera: Camera,
    { region, outputRegion, outputWidthPx }: LayerLayout,
  ): void {
    const { target, quad } = this;
    const outputScale = outputWidthPx / outputRegion.width;
    const scale = Math.min(
      MAX_SUPERSAMPLING * outputScale,
      MAX_WIDTH_PX / region.width,
      MAX_HEIGHT_PX / region.height,
    );
    const [widthPx, heightPx] = [region.width, region.height].map(side => Math.floor(side * scale));
    target.setSize(growSize(target.width, widthPx), growSize(target.height, heightPx));
    target.viewport.set(0, 0, widthPx, heightPx);
    // The clear reaches past the viewport, as do the samples at the quad's edges.
    target.scissor.set(0, 0, widthPx + 4, heightPx + 4);
    renderer.setRenderTarget(target);
    renderer.render(scene, camera);

    quad.setImage(target.texture, region, outputRegion);
    quad.uvTransform.set(0, 0, widthPx / target.width, heightPx / target.height);
    const offsetPx = (0.25 * scale) / outputScale;
    quad.sampleOffset.set(offsetPx / target.width, offsetPx / target.height);
  }

  dispose(): void {
    this.quad.dispose();
    this.target.dispose();
  }
}

interface LayerLayout {
  region: PhotoRegion;
  outputRegion: PhotoRegion;
  outputWidthPx: number;
}
