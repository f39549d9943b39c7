import type { ComponentType, Ref } from 'react';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Returns the status without a prompt. Android reports `blocked` only from `requestCamera`. */
  checkCamera(): Promise<CameraPermission>;
  requestCamera(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

export interface PhotoLibraryService {
  /** Returns the URI of a temporary copy, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface ImageFile {
  uri: string;
  widthPx: number;
  heightPx: number;
}

/** Rows from top to bottom, four bytes per pixel, no padding. Alpha carries no information. */
export interface RgbaImage {
  widthPx: number;
  heightPx: number;
  pixels: Uint8Array;
}

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageService {
  /** Writes a temporary JPEG that is upright, has no metadata and is never enlarged. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
  readPixels(uri: string): Promise<RgbaImage>;
}

export type CameraFacing = 'back' | 'front';

export interface CameraHandle {
  /** Returns the URI of a temporary, unmirrored photo. */
  takePhoto(): Promise<string>;
}

/** The view fills its parent and crops the picture to do so. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  /** The camera is released while this is false. */
  isActive: boolean;
  onReady(): void;
  onError(error: Error): void;
}

export type CameraViewComponent = ComponentType<CameraViewProps>;
