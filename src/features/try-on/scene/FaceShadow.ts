import {
  type BufferGeometry,
  LinearMipmapLinearFilter,
  Matrix4,
  Mesh,
  type Object3D,
  OrthographicCamera,
  type ShaderMaterial,
  Vector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';
import { createBlendedMaterial } from './createMaterial';

/** The shadow map stores depth in 8 bits, so this range resolves about a millimetre. */
export const SHADOW_DEPTH_RANGE_MM = 280;

const MAP_SIZE_PX = 512;
const MAP_EXTENT_MM = 125;
/** In camera space: above the photographer, like most room and studio lighting. */
const LIGHT_DIRECTION = new Vector3(0, 0.45, 1).normalize();
const LIGHT_DISTANCE_MM = 110;

const VERTEX_SHADER = /* glsl */ `
  attribute float shadowWeight;
  uniform mat4 cameraToShadow;
  varying vec3 vShadowPosition;
  varying float vWeight;

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vShadowPosition = 0.5 + 0.5 * (cameraToShadow * viewPosition).xyz;
    // The mesh's outline is not exact, so the shadow fades before it could fall on the background.
    float facing = dot(normalize(normalMatrix * normal), normalize(-viewPosition.xyz));
    vWeight = shadowWeight * smoothstep(0.1, 0.5, facing);
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D shadowMap;
  varying vec3 vShadowPosition;
  varying float vWeight;

  const int SAMPLE_COUNT = 6;
  const float BLUR_RADIUS = 0.0065;
  const float BLUR_LEVEL = 2.0;
  const float STRENGTH = 0.42;
  // Shadowed skin is lit by the skin around it, so it turns warm and not grey.
  const vec3 TINT = vec3(0.1, 0.03, 0.02);

  void main() {
    // Most of the face is far from any shadow, which one coarse sample shows.
    if (textureLod(shadowMap, vShadowPosition.xy, BLUR_LEVEL + 1.0).a == 0.0) discard;

    vec4 caster = vec4(0.0);
    for (int index = 0; index < SAMPLE_COUNT; index++) {
      float angle = 6.2832 * float(index) / float(SAMPLE_COUNT);
      vec2 offset = BLUR_RADIUS * vec2(cos(angle), sin(angle));
      caster += textureLod(shadowMap, vShadowPosition.xy + offset, BLUR_LEVEL);
    }
    float coverage = caster.a / float(SAMPLE_COUNT);
    float gap = vShadowPosition.z - caster.r / max(caster.a, 0.001);
    // Only a part between the light and the skin casts, and less so the farther away it is.
    float reach = smoothstep(-0.05, 0.0, gap) * (1.0 - 0.6 * smoothstep(0.04, 0.2, gap));
    gl_FragColor = vec4(TINT, 1.0) * STRENGTH * coverage * reach * vWeight;
  }
`;

/** The frame's soft shadow: a blurred shadow map, drawn over the photo on the face mesh. */
export class FaceShadow {
  readonly mesh: Mesh<BufferGeometry, ShaderMaterial>;
  private readonly cameraToShadow = new Matrix4();
  private readonly light = new OrthographicCamera(
    -MAP_EXTENT_MM,
    MAP_EXTENT_MM,
    MAP_EXTENT_MM,
    -MAP_EXTENT_MM,
    0,
    SHADOW_DEPTH_RANGE_MM,
  );
  private readonly map = new WebGLRenderTarget(MAP_SIZE_PX, MAP_SIZE_PX, {
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
  });

  constructor(faceGeometry: BufferGeometry) {
    const material = createBlendedMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms: {
        shadowMap: { value: this.map.texture },
        cameraToShadow: { value: this.cameraToShadow },
      },
    });
    this.mesh = new Mesh(faceGeometry, material);
  }

  /** `caster` must be set to write depth and coverage. `centre` is in camera space. */
  renderMap(renderer: WebGLRenderer, caster: Object3D, centre: Vector3): void {
    const { light } = this;
    light.position.copy(centre).addScaledVector(LIGHT_DIRECTION, LIGHT_DISTANCE_MM);
    light.lookAt(centre);
    renderer.setRenderTarget(this.map);
    renderer.render(caster, light);
    this.cameraToShadow.multiplyMatrices(light.projectionMatrix, light.matrixWorldInverse);
  }

  dispose(): void {
    this.mesh.material.dispose();
    this.map.dispose();
  }
}
