import { Vector3 } from 'three';
import groundTruth from '../../../../dev/portraits/ground-truth.json';
import { nodeFaceModelService } from '../../../../dev/stand-ins/faceModelsNode';
import type { PortraitName } from '../../../../dev/stand-ins/portraits';
import { openPortrait } from '../../../../dev/testing/portraitImages';
import type { FaceAnchors, PhotoAngle } from '../../photos/clientPhoto';
import { detectFace, getDetectedAnchors } from '../../photos/face/detectFace';
import { INITIAL_PLACEMENT } from '../placement';
import { estimateFacePose, type FacePose, type PosePhoto } from './facePose';
import { placeFrame } from './framePose';
import { projectPoint } from './photoCamera';

const { views, width: widthPx, height: heightPx } = groundTruth;
const TRUE_PIXELS_PER_MM = views.manFront.focalLengthPx / (1000 * views.manFront.cameraDistanceM);
const SPAN_MM = 120;

async function detectPhoto(name: PortraitName, angle: PhotoAngle, isMirrored = false) {
  const pixels = await openPortrait(name).flop(isMirrored).ensureAlpha().raw().toBuffer();
  const face = await detectFace(nodeFaceModelService, { widthPx, heightPx, pixels });
  return { angle, widthPx, heightPx, faceAnchors: getDetectedAnchors(face!, angle) };
}

function changeAnchors(photo: PosePhoto, changes: Partial<Record<keyof FaceAnchors, unknown>>) {
  return { ...photo, faceAnchors: { ...photo.faceAnchors, ...changes } as FaceAnchors };
}

/** Returns the photo pixels of the outer edges of the lens boxes, which wrap back by 6 mm. */
function projectLensEdges(pose: FacePose, spanMm = SPAN_MM) {
  const { frameMatrix } = placeFrame(pose, spanMm, INITIAL_PLACEMENT);
  return [-1, 1].map(side =>
    projectPoint(pose.camera, new Vector3((side * spanMm) / 2, 0, -6).applyMatrix4(frameMatrix)),
  );
}

function measureSpanPx(pose: FacePose, spanMm = SPAN_MM) {
  const [left, right] = projectLensEdges(pose, spanMm);
  return Math.hypot(right[0] - left[0], right[1] - left[1]);
}

function getError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

describe.each([
  ['woman', views.womanFront, views.womanSide],
  ['man', views.manFront, views.manSide],
] as const)('on the portraits of the %s', (person, frontTruth, sideTruth) => {
  const { pdMm } = frontTruth;
  let front: PosePhoto;
  let side: PosePhoto;

  beforeAll(async () => {
    front = await detectPhoto(`${person}-front`, 'front');
    side = await detectPhoto(`${person}-side`, 'side');
  });

  test('the lens boxes span their catalog size within 2%', () => {
    const pose = estimateFacePose(front, pdMm);

    expect(getError(measureSpanPx(pose) / TRUE_PIXELS_PER_MM, SPAN_MM)).toBeLessThan(0.02);
    expect(pose.scaleSource).toBe('measured');
  });

  test('a larger PD draws the same frame smaller in proportion', () => {
    const [narrow, wide] = [56, 70].map(pd => measureSpanPx(estimateFacePose(front, pd)));

    expect(wide / narrow).toBeCloseTo(56 / 70, 2);
  });

  test.each([104, 130])('without a PD, a %d mm frame spans 2.1 eye distances', spanMm => {
    const pose = estimateFacePose(front, null);

    const eyeDistancePx = frontTruth.pupils[1][0] - frontTruth.pupils[0][0];
    expect(getError(measureSpanPx(pose, spanMm), 2.1 * eyeDistancePx)).toBeLessThan(0.02);
    expect(pose.scaleSource).toBe('eyeDistance');
  });

  test('the side scale is within 3% and its yaw within 5°', () => {
    const pose = estimateFacePose(side, pdMm, estimateFacePose(front, pdMm));

    expect(getError(pose.camera.pixelsPerMm, TRUE_PIXELS_PER_MM)).toBeLessThan(0.03);
    expect(Math.abs(pose.yawDeg - sideTruth.yawDegrees)).toBeLessThan(5);
    expect(pose.scaleSource).toBe('measured');
  });

  test('a head that turns the other way gets the opposite yaw at the same scale', async () => {
    const mirroredSide = await detectPhoto(`${person}-side`, 'side', true);

    const pose = estimateFacePose(mirroredSide, pdMm, estimateFacePose(front, pdMm));

    expect(getError(pose.camera.pixelsPerMm, TRUE_PIXELS_PER_MM)).toBeLessThan(0.03);
    expect(Math.abs(pose.yawDeg + sideTruth.yawDegrees)).toBeLessThan(5);
  });

  test('the near temple is aimed at a corrected ear marker, also after a drag', () => {
    const pose = estimateFacePose(changeAnchors(side, { earTop: sideTruth.nearEarTop }), pdMm);

    const { frameMatrix, ears } = placeFrame(pose, SPAN_MM, {
      offsetX: 4,
      offsetY: -6,
      scale: 1.1,
      tiltDeg: 5,
    });

    const [x, y] = projectPoint(pose.camera, ears[1].applyMatrix4(frameMatrix));
    expect([x, y].map(Math.round)).toEqual(sideTruth.nearEarTop);
  });

  test('corrected pupil markers set the roll and height, whatever the landmarks say', () => {
    const [left, right] = frontTruth.pupils;
    const pupils = [left, [right[0], right[1] + 20]];

    const edges = projectLensEdges(estimateFacePose(changeAnchors(front, { pupils }), pdMm));

    const slope = (edges[1][1] - edges[0][1]) / (edges[1][0] - edges[0][0]);
    expect(slope).toBeCloseTo(20 / (right[0] - left[0]), 2);
    expect(Math.abs((edges[0][1] + edges[1][1]) / 2 - (left[1] + 10))).toBeLessThan(
      2 * TRUE_PIXELS_PER_MM,
    );
  });

  test('landmarks are ignored when the pupils are marked on another face', () => {
    const pupils = frontTruth.pupils.map(([x, y]) => [x, y + 400]);

    const pose = estimateFacePose(changeAnchors(front, { pupils }), pdMm);

    expect(pose.hasLandmarks).toBe(false);
  });

  test('manual markers give true size on the front photo', () => {
    const pose = estimateFacePose(
      changeAnchors(front, { pupils: frontTruth.pupils, landmarks: null }),
      pdMm,
    );

    expect(getError(measureSpanPx(pose) / TRUE_PIXELS_PER_MM, SPAN_MM)).toBeLessThan(0.02);
    expect(pose.scaleSource).toBe('measured');
  });

  test.each([1, -1])('manual side markers give an estimated pose in direction %d', direction => {
    const mirror = ([x, y]: number[]) => [widthPx / 2 + direction * (x - widthPx / 2), y];
    const photo = changeAnchors(side, {
      pupils: sideTruth.pupils.map(mirror).sort((a, b) => a[0] - b[0]),
      noseBridge: mirror(sideTruth.noseBridge),
      earTop: mirror(sideTruth.nearEarTop),
      landmarks: null,
    });

    const pose = estimateFacePose(photo, pdMm);

    expect(Math.abs(pose.yawDeg - direction * sideTruth.yawDegrees)).toBeLessThan(5);
    expect(getError(pose.camera.pixelsPerMm, TRUE_PIXELS_PER_MM)).toBeLessThan(0.08);
    expect(pose.scaleSource).toBe('estimated');
  });

  test('a side photo is not called true size when the front photo has no landmarks', () => {
    const frontPose = estimateFacePose(changeAnchors(front, { landmarks: null }), pdMm);

    expect(estimateFacePose(side, pdMm, frontPose).scaleSource).toBe('estimated');
  });
});

describe('without markers', () => {
  const photo = { angle: 'front' as const, widthPx, heightPx, faceAnchors: null };

  test('the frame is centred and is not called true size', () => {
    const pose = estimateFacePose(photo, 63);

    const [left, right] = projectLensEdges(pose);
    expect((left[0] + right[0]) / 2).toBeCloseTo(widthPx / 2);
    expect(Math.abs(left[1] - heightPx / 2)).toBeLessThan(10);
    expect(pose.scaleSource).toBe('estimated');
  });

  test('the temples move with a dragged frame', () => {
    const pose = estimateFacePose(photo, 63);

    const dragged = placeFrame(pose, SPAN_MM, { ...INITIAL_PLACEMENT, offsetY: 60 });

    expect(
      dragged.ears[0].distanceTo(placeFrame(pose, SPAN_MM, INITIAL_PLACEMENT).ears[0]),
    ).toBeCloseTo(0);
  });
});
