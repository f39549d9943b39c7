import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../dev/paths';
import groundTruth from '../dev/portraits/ground-truth.json';
import { composeScene, openPortrait } from '../dev/testing/portraitImages';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'panto-anchors-'));
});

afterEach(() => rm(directory, { recursive: true }));

function runCommand(...filePaths: string[]) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'detect:anchors', '--', ...filePaths],
    { cwd: directory, encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    reports: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
}

test('coordinates are in the pixels of the upright file, whatever its size', async () => {
  const sideways = openPortrait('woman-front').rotate(-90).resize(3200);
  await sideways.withMetadata({ orientation: 6 }).toFile(join(directory, 'large.jpg'));

  const { reports } = runCommand('large.jpg');

  const expected = groundTruth.views.womanFront.pupils.map(pupil =>
    pupil.map(coordinate => expect.closeTo(2 * coordinate, -1)),
  );
  expect(reports).toEqual([
    { filePath: 'large.jpg', pupilCentresPx: expected, yawDeg: expect.closeTo(0, -1) },
  ]);
}, 60_000);

test('an unreadable file is named on stderr and the others are still processed', async () => {
  await writeFile(join(directory, 'notes.jpg'), 'not an image');
  await writeFile(join(directory, 'wall.jpg'), await composeScene([]));

  const { status, stderr, reports } = runCommand('notes.jpg', 'wall.jpg');

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot process image "notes.jpg": .*unsupported image format/);
  expect(reports).toEqual([{ filePath: 'wall.jpg', pupilCentresPx: null, yawDeg: null }]);
}, 60_000);
