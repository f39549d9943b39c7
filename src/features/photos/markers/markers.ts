import type { ImageFile } from '../../../platform/media';
import type { FaceAnchors, PhotoAngle, PixelPoint } from '../clientPhoto';
import { getEyeCentres } from '../face/headPose';
import { getDistance } from '../face/squareRegion';

/** Right and left are the client's own, so `rightPupil` is on the left of the photo. */
export type MarkerName = 'rightPupil' | 'leftPupil' | 'noseBridge' | 'earTop';

/** A marker has a position only after detection or staff have placed it. */
export type Markers = Partial<Record<MarkerName, PixelPoint>>;

export type PhotoSize = Pick<ImageFile, 'widthPx' | 'heightPx'>;

/** A photo whose markers are being edited. */
export interface MarkedPhoto extends ImageFile {
  angle: PhotoAngle;
  markers: Markers;
  landmarks: number[] | null;
}

export const MARKER_NAMES: Record<PhotoAngle, MarkerName[]> = {
  front: ['rightPupil', 'leftPupil', 'noseBridge'],
  side: ['rightPupil', 'leftPupil', 'noseBridge', 'earTop'],
};

const MIN_PUPIL_DISTANCE_PX = 10;
/** As a fraction of the eye distance. A pupil further from its detected eye is not in that eye. */
const MAX_PUPIL_OFFSET = 0.25;
/** Where the first nudge puts an unplaced marker, as fractions of the photo. */
const START_POSITIONS: Record<MarkerName, PixelPoint> = {
  rightPupil: [0.4, 0.42],
  leftPupil: [0.6, 0.42],
  noseBridge: [0.5, 0.41],
  earTop: [0.75, 0.42],
};

export function convertToMarkers(
  anchors: FaceAnchors | null,
): Pick<MarkedPhoto, 'markers' | 'landmarks'> {
  if (!anchors) {
    return { markers: {}, landmarks: null };
  }
  const { pupils, noseBridge, earTop, landmarks } = anchors;
  const [rightPupil, leftPupil] = pupils;
  return { markers: { rightPupil, leftPupil, noseBridge, earTop: earTop ?? undefined }, landmarks };
}

export function findUnplacedMarker(angle: PhotoAngle, markers: Markers): MarkerName | undefined {
  return MARKER_NAMES[angle].find(name => !markers[name]);
}

export function hasOverlappingPupils({ rightPupil, leftPupil }: Markers): boolean {
  return !!rightPupil && !!leftPupil && getDistance(rightPupil, leftPupil) < MIN_PUPIL_DISTANCE_PX;
}

function arePupilsInEyes(pupils: PixelPoint[], landmarks: number[]): boolean {
  const eyeCentres = getEyeCentres(landmarks);
  const maxOffsetPx = MAX_PUPIL_OFFSET * getDistance(eyeCentres[0], eyeCentres[1]);
  return pupils.every((pupil, index) => getDistance(pupil, eyeCentres[index]) <= maxOffsetPx);
}

/**
 * Returns null unless every marker is placed. The landmarks are dropped when staff have moved the
 * pupils off the detected face, because they then describe something else.
 */
export function convertToAnchors({ angle, markers, landmarks }: MarkedPhoto): FaceAnchors | null {
  const { rightPupil, leftPupil, noseBridge, earTop = null } = markers;
  if (!rightPupil || !leftPupil || !noseBridge || (angle === 'side' && !earTop)) {
    return null;
  }
  const pupils: FaceAnchors['pupils'] =
    rightPupil[0] <= leftPupil[0] ? [rightPupil, leftPupil] : [leftPupil, rightPupil];
  const isSameFace = landmarks !== null && arePupilsInEyes(pupils, landmarks);
  return { pupils, noseBridge, earTop, landmarks: isSameFace ? landmarks : null };
}

export function clampToPhoto([x, y]: PixelPoint, { widthPx, heightPx }: PhotoSize): PixelPoint {
  'worklet';
  return [Math.min(Math.max(x, 0), widthPx), Math.min(Math.max(y, 0), heightPx)];
}

export function getNudgedPosition(
  photo: MarkedPhoto,
  name: MarkerName,
  [deltaX, deltaY]: PixelPoint,
): PixelPoint {
  const [startX, startY] = START_POSITIONS[name];
  const [x, y] = photo.markers[name] ?? [startX * photo.widthPx, startY * photo.heightPx];
  return clampToPhoto([x + deltaX, y + deltaY], photo);
}
