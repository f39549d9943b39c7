/** Bends the temples to the ears, and moves vertices along the view ray to control occlusion. */
export const FRAME_VERTEX_SHADER = /* glsl */ `
  attribute float templeFraction;
  uniform vec3 templeShifts[2];
  // Millimetres toward the camera: x for the front, y for the temple, on each side.
  uniform vec2 clearances[2];
  uniform bool isShadowPass;
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec2 vUv;
  varying float vTempleFraction;

  void main() {
    vec3 templeShift = position.x < 0.0 ? templeShifts[0] : templeShifts[1];
    vec4 viewPosition = modelViewMatrix * vec4(position + templeFraction * templeShift, 1.0);
    vPosition = viewPosition.xyz;
    vNormal = normalMatrix * normal;
    vUv = uv;
    vTempleFraction = templeFraction;

    if (!isShadowPass) {
      vec2 clearance = mix(clearances[0], clearances[1], smoothstep(-6.0, 6.0, position.x));
      // Only the nose hides the front, so above the pupils it is always clear of the face.
      float frontMm = max(clearance.x, 25.0 * smoothstep(-3.0, 10.0, position.y));
      float distanceMm = mix(frontMm, clearance.y, smoothstep(0.0, 0.15, templeFraction));
      viewPosition.xyz -= distanceMm * normalize(viewPosition.xyz);
    }
    gl_Position = projectionMatrix * viewPosition;
  }
`;

/**
 * Lights a part in an analytic studio, which needs no float render target or environment map.
 * The output is sRGB with premultiplied alpha. The shadow pass writes depth and coverage instead.
 */
export const FRAME_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 colour;
  uniform sampler2D colourMap;
  uniform bool hasColourMap;
  uniform float opacity;
  uniform float metalness;
  uniform float roughness;
  uniform bool isLens;
  uniform bool isShadowPass;
  uniform float shadowDepthRange;
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec2 vUv;
  varying float vTempleFraction;

  const float GAMMA = 2.2;
  const vec3 KEY_DIRECTION = vec3(-0.42, 0.62, 0.66);
  const vec3 SKIN_COLOUR = vec3(0.75, 0.5, 0.38);
  const vec3 FILL_DIRECTION = vec3(0.8, 0.25, 0.545);

  float getSoftbox(vec3 direction, vec3 centre, float cosRadius, float blur) {
    return smoothstep(cosRadius - blur, min(cosRadius + blur, 1.02), dot(direction, centre));
  }

  float getLights(vec3 direction, float blur) {
    float key = getSoftbox(direction, KEY_DIRECTION, 0.9, 0.05 + 0.6 * blur);
    float fill = getSoftbox(direction, FILL_DIRECTION, 0.94, 0.04 + 0.6 * blur);
    return (key + 0.55 * fill) / (1.0 + 5.0 * blur);
  }

  // A bright ceiling, a dim floor, and darkness in the directions that the wearer's head blocks.
  float getRoom(vec3 direction, float blur) {
    float height = smoothstep(-0.45 - blur, 0.35 + blur, direction.y);
    return mix(0.1, 0.85, height) * mix(0.3, 1.0, smoothstep(-0.8, 0.2, direction.z));
  }

  void main() {
    // The temple fades out where it passes behind the ear.
    float visibility = 1.0 - smoothstep(1.01, 1.07, vTempleFraction);
    if (visibility <= 0.0) discard;
    if (isShadowPass) {
      gl_FragColor = vec4(-vPosition.z / shadowDepthRange, 0.0, 0.0, 1.0) * opacity * visibility;
      return;
    }

    vec3 albedo = colour;
    if (hasColourMap) albedo *= pow(texture2D(colourMap, vUv).rgb, vec3(GAMMA));
    vec3 toCamera = normalize(-vPosition);
    vec3 normal = normalize(vNormal) * (gl_FrontFacing ? 1.0 : -1.0);
    vec3 reflection = reflect(-toCamera, normal);
    // Rounding can make the dot product exceed 1, and pow() of a negative base is undefined.
    float grazing = max(1.0 - abs(dot(normal, toCamera)), 0.0);

    if (isLens) {
      float sheen = getSoftbox(reflection, KEY_DIRECTION, 0.62, 0.34);
      float glare = mix(0.05, 0.2, opacity) * (sheen + 0.5 * getLights(reflection, 0.15))
        + 0.25 * pow(grazing, 4.0);
      // A clear lens scatters no light of its own, which would haze the eyes.
      float tint = opacity * smoothstep(0.0, 0.35, opacity);
      vec3 body = pow(0.5 * albedo, vec3(1.0 / GAMMA)) * tint;
      gl_FragColor = mix(vec4(body, tint), vec4(0.92, 0.96, 1.0, 1.0), glare);
      return;
    }

    float lights = getLights(reflection, roughness * roughness);
    float room = getRoom(reflection, roughness);
    float fresnel = 0.04 + 0.5 * pow(grazing, 5.0) * (1.0 - roughness);
    float diffuse = 0.5 + 0.2 * normal.y + 0.45 * max(dot(normal, KEY_DIRECTION), 0.0);
    vec3 plastic = albedo * diffuse + fresnel * (0.35 * room + 6.5 * lights);
    // Light that reaches the dark side has bounced off the skin and off the metal itself.
    vec3 bounce = 0.3 * SKIN_COLOUR * albedo * (1.0 - room);
    vec3 metal = albedo * (bounce + 1.15 * room + 1.2 * lights) + 0.55 * lights * lights;
    vec3 radiance = mix(plastic, metal, metalness);
    radiance *= 1.0 - 0.55 * smoothstep(0.85, 1.06, vTempleFraction);

    // A translucent part shows at its edges and in its highlights.
    float density = clamp(0.9 * grazing * grazing + 0.8 * lights, 0.0, 1.0);
    radiance *= 1.0 - 0.75 * (1.0 - opacity) * smoothstep(0.25, 0.8, grazing) * (1.0 - room);
    float alpha = mix(opacity, 1.0, density) * visibility;
    gl_FragColor = vec4(pow(min(radiance, 1.0), vec3(1.0 / GAMMA)), 1.0) * alpha;
  }
`;
