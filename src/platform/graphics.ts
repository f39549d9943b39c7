import type { CanvasProps } from '@react-three/fiber';
import type { ComponentType } from 'react';
import type { Texture, WebGLRenderer, WebGLRenderTarget } from 'three';

export const SNAPSHOT_JPEG_QUALITY = 0.9;

export type GraphicsCanvasProps = Pick<CanvasProps, 'children' | 'frameloop'>;

/** A JPEG or PNG that is embedded in a model. */
export interface EncodedImage {
  /** A file name that is unique to the content. */
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface GraphicsService {
  /** Fills its parent, takes no touches and owns one GL context while it is mounted. */
  Canvas: ComponentType<GraphicsCanvasProps>;
  loadTexture(uri: string): Promise<Texture>;
  decodeTexture(image: EncodedImage): Promise<Texture>;
  /** Encodes the content of `target` as a temporary JPEG and returns its URI. */
  captureSnapshot(renderer: WebGLRenderer, target: WebGLRenderTarget): Promise<string>;
}
