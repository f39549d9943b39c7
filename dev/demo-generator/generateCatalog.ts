/** Regenerates dev/demo-catalog and the sign-in tiles from designs.csv: `npm run generate:demo`. */
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_CATALOG_DIRECTORY, PROJECT_DIRECTORY } from '../paths';
import {
  createSlug,
  formatSupplierCsv,
  GALLERY_VIEWS,
  getModelPath,
  getPicturePath,
  getTexturePath,
} from './catalogFiles';
import { ColourName, FRAME_COLOURS, FrameColour } from './colours';
import { createModel } from './createModel';
import { createTexture } from './createTexture';
import { DEMO_SUPPLIERS, FrameDesign, readDesigns } from './designs';
import { openStudio, Studio } from './studio/openStudio';
import { ViewName } from './studio/pictureRequest';

const TILE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/sign-in');
const PICTURE_SIZE = { width: 1200, height: 900 };
const TILE_SIZE = { width: 720, height: 480 };
const TILE_FILE_BY_MODEL: Partial<Record<string, string>> = {
  Marlow: 'round.jpg',
  Harbour: 'aviator.jpg',
  Vivienne: 'cat-eye.jpg',
  Octavia: 'geometric.jpg',
};

async function writeOutput(
  directory: string,
  relativePath: string,
  content: string | Uint8Array,
): Promise<void> {
  const filePath = path.join(directory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeSupplierFiles(directory: string, designs: FrameDesign[]): Promise<void> {
  const manifest = [];
  for (const { name, codePrefix, currency } of DEMO_SUPPLIERS) {
    const file = `${createSlug(name)}.csv`;
    const supplierDesigns = designs.filter(({ code }) => code.startsWith(codePrefix));
    await writeOutput(directory, file, formatSupplierCsv(supplierDesigns, currency));
    manifest.push({ name, file });
  }
  await writeOutput(directory, 'suppliers.json', `${JSON.stringify(manifest, null, 2)}\n`);
}

async function writeTextures(directory: string): Promise<void> {
  for (const [colourName, { pattern }] of Object.entries<FrameColour>(FRAME_COLOURS)) {
    const texturePath = getTexturePath(colourName as ColourName);
    if (pattern && texturePath) {
      await writeOutput(directory, texturePath, await createTexture(pattern));
    }
  }
}

async function writeFrameFiles(
  directory: string,
  design: FrameDesign,
  studio: Studio,
): Promise<void> {
  const model = Buffer.from(await createModel(design));
  const renderView = async (
    colourName: ColourName,
    view: ViewName,
    size = PICTURE_SIZE,
  ): Promise<Buffer> => {
    const texturePath = getTexturePath(colourName);
    return studio.renderJpeg({
      modelDataUrl: `data:model/gltf-binary;base64,${model.toString('base64')}`,
      textureDataUrl:
        texturePath &&
        `data:image/jpeg;base64,${await readFile(path.join(directory, texturePath), 'base64')}`,
      colour: FRAME_COLOURS[colourName],
      view,
      ...size,
    });
  };
  const writePicture = async (colourName: ColourName, view: ViewName): Promise<void> =>
    writeOutput(
      directory,
      getPicturePath(design, colourName, view),
      await renderView(colourName, view),
    );

  if (design.hasModel) {
    await writeOutput(directory, getModelPath(design), model);
  }
  for (const { colourName } of design.colours) {
    await writePicture(colourName, 'three-quarter');
  }
  const firstColourName = design.colours[0].colourName;
  for (const view of GALLERY_VIEWS) {
    await writePicture(firstColourName, view);
  }
  const tileFile = TILE_FILE_BY_MODEL[design.model];
  if (tileFile) {
    await writeOutput(
      TILE_DIRECTORY,
      tileFile,
      await renderView(firstColourName, 'three-quarter', TILE_SIZE),
    );
  }
}

/** Builds in a temporary directory, so that a failed render leaves the existing catalog intact. */
async function generateCatalog(): Promise<void> {
  const designs = readDesigns();
  const studio = await openStudio();
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'panto-demo-catalog-'));
  try {
    await writeSupplierFiles(buildDirectory, designs);
    await writeTextures(buildDirectory);
    for (const [index, design] of designs.entries()) {
      console.log(`${index + 1}/${designs.length} ${design.code} ${design.model}`);
      await writeFrameFiles(buildDirectory, design, studio);
    }
    await rm(DEMO_CATALOG_DIRECTORY, { recursive: true, force: true });
    await cp(buildDirectory, DEMO_CATALOG_DIRECTORY, { recursive: true });
  } finally {
    await studio.close();
    await rm(buildDirectory, { recursive: true });
  }
}

generateCatalog().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
