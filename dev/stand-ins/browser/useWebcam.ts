import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { CameraFacing } from '../../../src/platform/media';

/** Plays the webcam in the returned video element. A null `facing` releases the webcam. */
export function useWebcam(
  facing: CameraFacing | null,
  onError: (error: Error) => void,
): RefObject<HTMLVideoElement | null> {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!facing || !video) {
      return;
    }
    const streamRequest = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment', width: 1920 },
    });
    streamRequest.then(stream => {
      video.srcObject = stream;
    }, reportError);
    return () => {
      streamRequest.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => undefined,
      );
    };
  }, [facing]);

  return videoRef;
}
