import { Canvas } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { type Texture, TextureLoader, WebGLRenderer, type WebGLRenderTarget } from 'three';
import {
  type EncodedImage,
  type GraphicsCanvasProps,
  type GraphicsService,
  SNAPSHOT_JPEG_QUALITY,
} from '../../src/platform/graphics';
import { restrictToExpoGl } from './graphicsLimits';

const CANVAS_STYLE = { pointerEvents: 'none' } as const;

/** Like an Android tablet's context, this one has no multisampling. */
export function createRestrictedRenderer({ canvas }: { canvas: EventTarget }): WebGLRenderer {
  const context = (canvas as HTMLCanvasElement).getContext('webgl2', { antialias: false });
  if (!context) {
    throw new Error('The browser has no WebGL 2 context');
  }
  return new WebGLRenderer({ canvas: context.canvas, context: restrictToExpoGl(context) });
}

function GraphicsCanvas(props: GraphicsCanvasProps): ReactElement {
  return (
    <Canvas
      {...props}
      gl={createRestrictedRenderer}
      dpr={window.devicePixelRatio}
      style={CANVAS_STYLE}
    />
  );
}

function loadTexture(uri: string): Promise<Texture> {
  return new TextureLoader().loadAsync(uri);
}

async function decodeTexture({ bytes }: EncodedImage): Promise<Texture> {
  const uri = URL.createObjectURL(new Blob([bytes]));
  try {
    return await loadTexture(uri);
  } finally {
    URL.revokeObjectURL(uri);
  }
}

async function captureSnapshot(
  renderer: WebGLRenderer,
  target: WebGLRenderTarget,
): Promise<string> {
  const { width, height } = target;
  const image = new ImageData(width, height);
  renderer.readRenderTargetPixels(target, 0, 0, width, height, new Uint8Array(image.data.buffer));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // GL rows run from bottom to top.
  const uprightImage = await createImageBitmap(image, { imageOrientation: 'flipY' });
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(uprightImage, 0, 0);
  // `toBlob` waits for idle time, which can take seconds while a spinner runs.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', SNAPSHOT_JPEG_QUALITY));
  return URL.createObjectURL(await jpeg.blob());
}

/** WebGL in place of expo-gl. A snapshot's URI is a `blob:` URL. */
export const graphicsService: GraphicsService = {
  Canvas: GraphicsCanvas,
  loadTexture,
  decodeTexture,
  captureSnapshot,
};
