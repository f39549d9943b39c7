import { useFrame, useThree } from '@react-three/fiber';
import { type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { WebGLRenderTarget } from 'three';
import type { GraphicsService } from '../../../platform/graphics';
import type { Placement } from '../placement';
import { type TryOnPicture, TryOnRenderer } from './TryOnRenderer';

export interface SceneHandle {
  /** Redraws with `placement` until the next `picture`, without a React render. */
  previewPlacement(placement: Placement): void;
  /** Draws `picture` at one pixel per photo pixel and returns the URI of a temporary JPEG. */
  capturePicture(picture: TryOnPicture): Promise<string>;
}

export interface TryOnSceneProps {
  ref: Ref<SceneHandle>;
  graphics: GraphicsService;
  picture: TryOnPicture;
  onError(error: unknown): void;
}

/** A positive priority makes fiber leave the drawing to the frame callback. */
const RENDER_PRIORITY = 1;

/** The child of the GL canvas. It draws only when `picture` or the previewed placement changes. */
export function TryOnScene({ ref, graphics, picture, onError }: TryOnSceneProps): null {
  const gl = useThree(state => state.gl);
  const invalidate = useThree(state => state.invalidate);
  const rendererRef = useRef<TryOnRenderer>(null);
  const pictureRef = useRef(picture);

  useLayoutEffect(() => {
    const renderer = new TryOnRenderer(gl);
    rendererRef.current = renderer;
    return () => {
      rendererRef.current = null;
      renderer.dispose();
    };
  }, [gl]);

  useLayoutEffect(() => {
    pictureRef.current = picture;
    invalidate();
  }, [picture, invalidate]);

  useFrame(() => {
    // No error boundary sees the frame loop, and an uncaught error there ends the app.
    try {
      rendererRef.current?.render(pictureRef.current);
    } catch (error) {
      onError(error);
    }
  }, RENDER_PRIORITY);

  useImperativeHandle(
    ref,
    () => ({
      previewPlacement(placement) {
        pictureRef.current = { ...pictureRef.current, placement };
        invalidate();
      },
      async capturePicture(snapshot) {
        const target = new WebGLRenderTarget(snapshot.region.width, snapshot.region.height);
        try {
          rendererRef.current?.render(snapshot, target);
          return await graphics.captureSnapshot(gl, target);
        } finally {
          target.dispose();
        }
      },
    }),
    [gl, graphics, invalidate],
  );

  return null;
}
