import { Canvas, type RootState } from '@react-three/fiber/native';
import { File, Paths } from 'expo-file-system';
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { createElement, type ReactElement } from 'react';
import { type Texture, TextureLoader, type WebGLRenderer, type WebGLRenderTarget } from 'three';
import {
  type EncodedImage,
  type GraphicsCanvasProps,
  type GraphicsService,
  SNAPSHOT_JPEG_QUALITY,
} from '../graphics';

function getExpoContext(renderer: WebGLRenderer): ExpoWebGLRenderingContext {
  return renderer.getContext() as ExpoWebGLRenderingContext;
}

/**
 * fiber calls `endFrameEXP` after every `render`. After a pass into a render target, that would
 * present a back buffer that has not been drawn yet.
 */
function presentScreenPassesOnly({ gl: renderer }: RootState): void {
  const context = getExpoContext(renderer);
  const presentFrame = context.endFrameEXP.bind(context);
  context.endFrameEXP = () => {
    if (renderer.getRenderTarget() === null) {
      presentFrame();
    }
  };
}

function GraphicsCanvas({ children, frameloop }: GraphicsCanvasProps): ReactElement {
  return createElement(Canvas, {
    children,
    frameloop,
    onCreated: presentScreenPassesOnly,
    pointerEvents: 'none',
  });
}

/** Importing fiber's native entry makes `TextureLoader` hand `file://` URIs to expo-gl. */
function loadTexture(uri: string): Promise<Texture> {
  return new TextureLoader().loadAsync(uri);
}

/** expo-gl decodes only files, and reads them again at each upload, so the file is kept. */
async function decodeTexture({ fileName, bytes }: EncodedImage): Promise<Texture> {
  const file = new File(Paths.cache, 'model-textures', fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return loadTexture(file.uri);
}

async function captureSnapshot(
  renderer: WebGLRenderer,
  target: WebGLRenderTarget,
): Promise<string> {
  const context = getExpoContext(renderer);
  // expo-gl cannot query the bound framebuffer, so it comes from the renderer's record.
  const { __webglFramebuffer: framebuffer } = renderer.properties.get(target) as {
    __webglFramebuffer: WebGLFramebuffer;
  };
  // The snapshot does not wait for GL calls that are still queued on the JavaScript thread.
  context.flushEXP();
  const { localUri } = await GLView.takeSnapshotAsync(context, {
    framebuffer,
    rect: { x: 0, y: 0, width: target.width, height: target.height },
    format: 'jpeg',
    compress: SNAPSHOT_JPEG_QUALITY,
  });
  return localUri;
}

export const graphicsService: GraphicsService = {
  Canvas: GraphicsCanvas,
  loadTexture,
  decodeTexture,
  captureSnapshot,
};
