// Prints one JSON line per image with the pupils and the yaw that the app detects in it.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { nodeFaceModelService } from '../dev/stand-ins/faceModelsNode';
import { createNodeDisk } from '../dev/stand-ins/node/disk';
import { createNodeImageService } from '../dev/stand-ins/node/images';
import { detectFace } from '../src/features/photos/face/detectFace';
import { PHOTO_FORMAT } from '../src/features/photos/photoFormat';

const USAGE_EXIT_CODE = 2;

interface AnchorReport {
  filePath: string;
  /** In the pixels of the upright file, image-left first. */
  pupilCentresPx: number[][] | null;
  yawDeg: number | null;
}

function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}

async function detectAnchors(filePath: string): Promise<AnchorReport> {
  // npm runs scripts in the project's root and names the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', filePath);
  const images = createNodeImageService(createNodeDisk());
  const photo = await images.encodeJpeg(pathToFileURL(absolutePath).href, PHOTO_FORMAT);
  const face = await detectFace(nodeFaceModelService, await images.readPixels(photo.uri));
  if (!face) {
    return { filePath, pupilCentresPx: null, yawDeg: null };
  }
  const { width, height } = (await sharp(absolutePath).metadata()).autoOrient;
  return {
    filePath,
    pupilCentresPx: face.pupils.map(([x, y]) =>
      [(x * width) / photo.widthPx, (y * height) / photo.heightPx].map(roundToHundredths),
    ),
    yawDeg: roundToHundredths(face.yawDeg),
  };
}

async function printReports(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent detect:anchors -- FILE...');
    process.exitCode = USAGE_EXIT_CODE;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await detectAnchors(filePath)));
    } catch (error) {
      console.error(`Cannot process image "${filePath}": ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void printReports(process.argv.slice(2));
