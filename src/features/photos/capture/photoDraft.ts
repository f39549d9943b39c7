import type { DeviceServices } from '../../../platform/DeviceServices';
import type { ImageFile } from '../../../platform/media';
import type { PhotoAngle } from '../clientPhoto';
import { type DetectedFace, detectFace, getDetectedAnchors } from '../face/detectFace';
import { convertToAnchors, convertToMarkers, type MarkedPhoto } from '../markers/markers';
import { PHOTO_FORMAT } from '../photoFormat';
import { findPhotoProblem, type PhotoProblem } from '../photoProblem';
import type { NewPhoto } from '../photoRepository';

/** Far above a normal run, so that only a stalled model reaches it. */
export const DETECTION_TIMEOUT_MS = 15_000;

/** An unsaved photo. Its `uri` is a temporary file. */
export interface PhotoDraft extends MarkedPhoto {
  problem: PhotoProblem | null;
}

/** A failure is ignored, because the next launch clears all temporary files. */
export async function discardTemporaryFile({ files }: DeviceServices, uri: string): Promise<void> {
  await files.removeTemporaryFile(uri).catch(() => undefined);
}

function detectWithTimeout(
  { images, faceModels }: DeviceServices,
  file: ImageFile,
): Promise<DetectedFace | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Face detection exceeded ${DETECTION_TIMEOUT_MS} ms`)),
      DETECTION_TIMEOUT_MS,
    );
    images
      .readPixels(file.uri)
      .then(image => detectFace(faceModels, image))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Encodes `originalUri` and detects its markers. The original is always removed. A failed
 * detection still gives a draft, whose markers staff can place.
 */
export async function createPhotoDraft(
  services: DeviceServices,
  originalUri: string,
  angle: PhotoAngle,
): Promise<PhotoDraft> {
  const file = await services.images
    .encodeJpeg(originalUri, PHOTO_FORMAT)
    .finally(() => discardTemporaryFile(services, originalUri));
  try {
    const face = await detectWithTimeout(services, file);
    const anchors = face && getDetectedAnchors(face, angle);
    return { ...file, angle, ...convertToMarkers(anchors), problem: findPhotoProblem(face, angle) };
  } catch {
    return { ...file, angle, ...convertToMarkers(null), problem: 'detectionFailed' };
  }
}

export function convertToNewPhoto(draft: PhotoDraft): NewPhoto {
  const { uri, widthPx, heightPx, angle } = draft;
  return { uri, widthPx, heightPx, angle, faceAnchors: convertToAnchors(draft) };
}
