import { getFaceRegion } from './faceRegion';

const PHOTO = { filePath: 'photo.jpg', widthPx: 1000, heightPx: 2000 };
const CROP = { aspectRatio: 1, widthInEyeDistances: 4 };

function buildPupils(leftX, y) {
  return [
    [leftX, y],
    [leftX + 100, y],
  ];
}

test('the crop is centred on the pupils and sized by their distance', () => {
  const region = getFaceRegion({ ...PHOTO, pupils: buildPupils(450, 1000) }, CROP);

  expect(region).toMatchObject({ left: 0.3, width: 0.4, height: 0.2 });
});

test('the crop stays inside the photo for a face in a corner', () => {
  const region = getFaceRegion({ ...PHOTO, pupils: buildPupils(890, 20) }, CROP);

  expect(region).toMatchObject({ left: 0.6, top: 0 });
});

test('without pupils the crop is as wide as the photo', () => {
  expect(getFaceRegion({ ...PHOTO, pupils: null }, CROP)).toMatchObject({ left: 0, width: 1 });
});
