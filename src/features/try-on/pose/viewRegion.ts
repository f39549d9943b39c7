import { Box2, MathUtils, Vector2, Vector3 } from 'three';
import type { FacePose } from './facePose';
import { projectPoint } from './photoCamera';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in photo pixels. */
export interface PhotoRegion extends Size {
  left: number;
  top: number;
}

/** The head from the hair to below the chin, with some space on both sides. */
const PREFERRED_SIZE_MM: Size = { width: 215, height: 255 };
/** The centre of the view lies this far below the pupils. */
const CENTRE_DROP_MM = 18;
/** The corners of a large frame's front in head space, which must stay in view. */
const FRAME_CORNERS = [-76, 76].flatMap(x => [-40, 30].map(y => new Vector3(x, y, 10)));
/** iOS rounds a snapshot down to a multiple of the screen scale, which is 2 or 3. */
const SNAPSHOT_SIZE_MULTIPLE = 6;

/** Slides a span of `length` into the photo, or centres it on a photo that is shorter. */
function fitSpan(centre: number, length: number, photoLength: number): number {
  const slack = photoLength - length;
  return slack < 0 ? slack / 2 : MathUtils.clamp(centre - length / 2, 0, slack);
}

/**
 * Returns the region, with the aspect ratio of `pane`, that frames the face. It extends past the
 * photo only where filling the pane would cut off the frame.
 */
export function getViewRegion(pose: FacePose, photo: Size, pane: Size): PhotoRegion {
  const { camera, headMatrix } = pose;
  const aspectRatio = pane.width / pane.height;
  const getContainingWidth = ({ width, height }: Size): number =>
    Math.max(width, height * aspectRatio);

  const required = new Box2()
    .setFromPoints(
      [...FRAME_CORNERS, ...pose.ears].map(
        point => new Vector2(...projectPoint(camera, point.clone().applyMatrix4(headMatrix))),
      ),
    )
    .intersect(new Box2(new Vector2(), new Vector2(photo.width, photo.height)));
  const requiredSize = required.getSize(new Vector2());
  const coveringWidth = Math.min(photo.width, photo.height * aspectRatio);
  const preferredWidth = pose.hasMarkers
    ? getContainingWidth(PREFERRED_SIZE_MM) * camera.pixelsPerMm
    : coveringWidth;

  const width = Math.max(Math.min(preferredWidth, coveringWidth), getContainingWidth(requiredSize));
  const height = width / aspectRatio;
  const centreY = camera.principalPoint[1] + CENTRE_DROP_MM * camera.pixelsPerMm;
  return {
    left: fitSpan(required.getCenter(new Vector2()).x, width, photo.width),
    top: fitSpan(Math.min(centreY, required.min.y + height / 2), height, photo.height),
    width,
    height,
  };
}

/** Returns the start and length of the whole photo pixels in the middle of a span. */
function roundSpan(start: number, length: number, photoLength: number): [number, number] {
  const visibleLength = Math.min(length, photoLength);
  const multipleCount = Math.max(1, Math.floor(visibleLength / SNAPSHOT_SIZE_MULTIPLE));
  const roundedLength = SNAPSHOT_SIZE_MULTIPLE * multipleCount;
  return [Math.round(Math.max(start, 0) + (visibleLength - roundedLength) / 2), roundedLength];
}

/** Returns the whole photo pixels that `viewRegion` shows. */
export function getSnapshotRegion(viewRegion: PhotoRegion, photo: Size): PhotoRegion {
  const [left, width] = roundSpan(viewRegion.left, viewRegion.width, photo.width);
  const [top, height] = roundSpan(viewRegion.top, viewRegion.height, photo.height);
  return { left, top, width, height };
}
