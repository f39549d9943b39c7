import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type InterruptionReason,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../media';
import { convertPathToUri } from './fileUris';
import { saveEditedJpeg } from './images';
import { removeTemporaryFile } from './temporaryFiles';

/** Nearly lossless, because the photo is encoded again at its final size. */
const FLIPPED_PHOTO_QUALITY = 0.95;

async function flipPhoto(uri: string): Promise<string> {
  try {
    const flipped = await saveEditedJpeg(uri, FLIPPED_PHOTO_QUALITY, context =>
      context.flip('horizontal'),
    );
    return flipped.uri;
  } finally {
    await removeTemporaryFile(uri);
  }
}

export function CameraView({
  ref,
  facing,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  // The library mirrors the preview and the photo together, so a front photo is flipped back.
  const isMirrored = facing === 'front';

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      const uri = convertPathToUri(filePath);
      return isMirrored ? flipPhoto(uri) : uri;
    },
  }));

  // iPadOS withholds the camera in Split View, and would leave the preview black.
  function reportInterruption(reason: InterruptionReason): void {
    if (reason === 'video-device-not-available-with-multiple-foreground-apps') {
      onError(new Error(`The camera session was interrupted: ${reason}`));
    }
  }

  return (
    <Camera
      device={facing}
      isActive={isActive}
      outputs={[photoOutput]}
      mirrorMode={isMirrored ? 'on' : 'off'}
      orientationSource="interface"
      resizeMode="cover"
      onPreviewStarted={onReady}
      onInterruptionStarted={reportInterruption}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
