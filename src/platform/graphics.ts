import type { CanvasProps } from '@react-three/fiber';
import type { ComponentType } from 'react';
import type { Texture, WebGLRenderer, WebGLRenderTarget } from 'three';

export interface GraphicsService {
  Canvas: ComponentType<CanvasProps>;
  loadTexture(uri: string): Promise<Texture>;
  /** Encodes the content of `target` as a temporary JPEG and returns its URI. */
  captureSnapshot(renderer: WebGLRenderer, target: WebGLRenderTarget): Promise<string>;
}
