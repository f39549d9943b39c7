import type { ImageRegion } from '../../components/Picture';
import type { ClientPhoto, PixelPoint } from './clientPhoto';

/** A stored photo or snapshot, with what is needed to crop it to the face. */
export interface FacePhoto {
  filePath: string;
  widthPx: number;
  heightPx: number;
  pupils: [PixelPoint, PixelPoint] | null;
}

export interface FaceCrop {
  /** Width divided by height. */
  aspectRatio: number;
  /** The width of the crop, as a multiple of the distance between the pupils. */
  widthInEyeDistances: number;
}

/** The eye line's distance from the top of the crop, as a fraction of its height. */
const EYE_LINE_POSITION = 0.45;

export function toFacePhoto({ filePath, widthPx, heightPx, faceAnchors }: ClientPhoto): FacePhoto {
  return { filePath, widthPx, heightPx, pupils: faceAnchors?.pupils ?? null };
}

/** Returns the crop around the pupils, kept inside the photo. Without pupils it is centred. */
export function getFaceRegion(
  { widthPx, heightPx, pupils }: FacePhoto,
  { aspectRatio, widthInEyeDistances }: FaceCrop,
): ImageRegion {
  const [[leftX, leftY], [rightX, rightY]] = pupils ?? [
    [0, heightPx * EYE_LINE_POSITION],
    [widthPx, heightPx * EYE_LINE_POSITION],
  ];
  const eyeDistancePx = Math.max(1, Math.hypot(rightX - leftX, rightY - leftY));
  const cropWidthPx = Math.min(
    eyeDistancePx * widthInEyeDistances,
    widthPx,
    heightPx * aspectRatio,
  );
  const width = cropWidthPx / widthPx;
  const height = cropWidthPx / aspectRatio / heightPx;
  const left = (leftX + rightX) / 2 / widthPx - width / 2;
  const top = (leftY + rightY) / 2 / heightPx - height * EYE_LINE_POSITION;
  return {
    left: Math.max(0, Math.min(left, 1 - width)),
    top: Math.max(0, Math.min(top, 1 - height)),
    width,
    height,
  };
}
