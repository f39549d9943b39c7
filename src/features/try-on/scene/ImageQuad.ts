import { Mesh, PlaneGeometry, type ShaderMaterial, type Texture, Vector2, Vector4 } from 'three';
import type { PhotoRegion } from '../pose/viewRegion';
import { createBlendedMaterial } from './createMaterial';

const VERTEX_SHADER = /* glsl */ `
  // The quad's left, top, width and height, as fractions of the output.
  uniform vec4 bounds;
  uniform vec4 uvTransform;
  varying vec2 vUv;

  void main() {
    vUv = uvTransform.xy + uv * uvTransform.zw;
    vec2 point = bounds.xy + vec2(uv.x, 1.0 - uv.y) * bounds.zw;
    gl_Position = vec4(2.0 * point.x - 1.0, 1.0 - 2.0 * point.y, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D image;
  uniform vec2 sampleOffset;
  varying vec2 vUv;

  void main() {
    if (sampleOffset.x == 0.0) {
      gl_FragColor = texture2D(image, vUv);
      return;
    }
    vec2 mirroredOffset = vec2(sampleOffset.x, -sampleOffset.y);
    gl_FragColor = 0.25 * (
      texture2D(image, vUv + sampleOffset) + texture2D(image, vUv - sampleOffset) +
      texture2D(image, vUv + mirroredOffset) + texture2D(image, vUv - mirroredOffset)
    );
  }
`;

/** Copies a texture onto a region of the photo, with no colour conversion. */
export class ImageQuad {
  /** The UV of the bottom-left corner, then the UV extent to the top-right corner. */
  readonly uvTransform = new Vector4(0, 0, 1, 1);
  /** When not zero, four samples at this UV distance are averaged. */
  readonly sampleOffset = new Vector2();
  readonly mesh: Mesh<PlaneGeometry, ShaderMaterial>;
  private readonly bounds = new Vector4();

  constructor(renderOrder: number) {
    const material = createBlendedMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      depthTest: false,
      depthWrite: false,
      uniforms: {
        image: { value: null },
        bounds: { value: this.bounds },
        uvTransform: { value: this.uvTransform },
        sampleOffset: { value: this.sampleOffset },
      },
    });
    this.mesh = Object.assign(new Mesh(new PlaneGeometry(), material), {
      frustumCulled: false,
      renderOrder,
    });
  }

  /** Stretches `texture` over `region`, in an output that shows `outputRegion`. */
  setImage(texture: Texture, region: PhotoRegion, outputRegion: PhotoRegion): void {
    this.mesh.material.uniforms.image.value = texture;
    this.bounds.set(
      (region.left - outputRegion.left) / outputRegion.width,
      (region.top - outputRegion.top) / outputRegion.height,
      region.width / outputRegion.width,
      region.height / outputRegion.height,
    );
  }

  dispose(): void {
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
  }
}
