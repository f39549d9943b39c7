/** The WebGL 2 methods that expo-gl declares with `UNIMPL_NATIVE_METHOD`, or does not declare. */
export const UNSUPPORTED_METHODS = new Set([
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'drawingBufferStorage',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getIndexedParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'makeXRCompatible',
  'renderbufferStorageMultisample',
  'waitSync',
]);

/** The arguments for which expo-gl's `getParameter` throws. */
const UNSUPPORTED_PARAMETERS = [
  'COPY_READ_BUFFER_BINDING',
  'COPY_WRITE_BUFFER_BINDING',
  'DRAW_FRAMEBUFFER_BINDING',
  'READ_FRAMEBUFFER_BINDING',
  'RENDERBUFFER_BINDING',
  'SAMPLER_BINDING',
  'TEXTURE_BINDING_2D',
  'TEXTURE_BINDING_2D_ARRAY',
  'TEXTURE_BINDING_3D',
  'TEXTURE_BINDING_CUBE_MAP',
  'TRANSFORM_FEEDBACK_BINDING',
  'TRANSFORM_FEEDBACK_BUFFER_BINDING',
  'UNIFORM_BUFFER_BINDING',
  'VERTEX_ARRAY_BINDING',
] as const;

/** Whether these can be rendered to depends on the tablet's GPU. */
const FLOAT_FORMATS = ['R16F', 'RG16F', 'RGBA16F', 'R32F', 'RG32F', 'RGBA32F'] as const;

/** three asks for these and works without them. They are reported as absent. */
const OPTIONAL_EXTENSIONS = new Set([
  'EXT_clip_control',
  'EXT_color_buffer_float',
  'EXT_color_buffer_half_float',
  'EXT_texture_filter_anisotropic',
  'KHR_parallel_shader_compile',
  'MOZ_EXT_texture_filter_anisotropic',
  'OES_texture_float_linear',
  'WEBGL_clip_cull_distance',
  'WEBGL_multi_draw',
  'WEBGL_multisampled_render_to_texture',
  'WEBGL_render_shared_exponent',
  'WEBKIT_EXT_texture_filter_anisotropic',
]);

/** fiber releases a browser context through it. On a tablet the view's removal does that. */
const RELEASE_EXTENSION = 'WEBGL_lose_context';

function rejectFeature(feature: string): never {
  throw new Error(`${feature} is not available in expo-gl`);
}

/** Makes `context` throw on the calls that fail in expo-gl or depend on the tablet's GPU. */
export function restrictToExpoGl(context: WebGL2RenderingContext): WebGL2RenderingContext {
  const getParameter = context.getParameter.bind(context);
  const getExtension = context.getExtension.bind(context);
  const texStorage2D = context.texStorage2D.bind(context);
  const texImage2D = context.texImage2D.bind(context);

  function checkFormat(internalFormat: unknown): void {
    const format = FLOAT_FORMATS.find(name => context[name] === internalFormat);
    if (format) {
      rejectFeature(`Texture format ${format}`);
    }
  }

  const failingMethods = [...UNSUPPORTED_METHODS].map(name => [name, () => rejectFeature(name)]);
  return Object.assign(context, Object.fromEntries(failingMethods), {
    getParameter(parameter: number): unknown {
      const name = UNSUPPORTED_PARAMETERS.find(candidate => context[candidate] === parameter);
      return name ? rejectFeature(`getParameter(${name})`) : getParameter(parameter);
    },
    getExtension(name: string): unknown {
      if (name === RELEASE_EXTENSION) {
        return getExtension(name);
      }
      return OPTIONAL_EXTENSIONS.has(name) ? null : rejectFeature(`Extension ${name}`);
    },
    texStorage2D(...parameters: Parameters<typeof texStorage2D>): void {
      checkFormat(parameters[2]);
      texStorage2D(...parameters);
    },
    texImage2D(...parameters: Parameters<typeof texImage2D>): void {
      checkFormat(parameters[2]);
      texImage2D(...parameters);
    },
  }) as WebGL2RenderingContext;
}
