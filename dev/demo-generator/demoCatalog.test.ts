import { validateBytes } from 'gltf-validator';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { Box3 } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { DEMO_CATALOG_DIRECTORY } from '../paths';
import { createSlug, formatSupplierCsv, getModelPath } from './catalogFiles';
import { DEMO_SUPPLIERS, readDesigns } from './designs';

const resolveCatalogPath = (relativePath: string) =>
  path.join(DEMO_CATALOG_DIRECTORY, relativePath);
const readSupplierCsv = (name: string) =>
  readFileSync(resolveCatalogPath(`${createSlug(name)}.csv`), 'utf8');

function listColumnValues(column: string) {
  const values = DEMO_SUPPLIERS.flatMap(({ name }) => {
    const [header, ...rows] = readSupplierCsv(name)
      .trim()
      .split('\n')
      .map(line => line.split(','));
    return rows.flatMap(cells => cells[header.indexOf(column)].split('|'));
  });
  return [...new Set(values)].filter(Boolean).sort();
}

const designs = readDesigns();

describe('the committed demo catalog', () => {
  it.each(DEMO_SUPPLIERS)('matches designs.csv for $name', ({ name, codePrefix, currency }) => {
    const supplierDesigns = designs.filter(({ code }) => code.startsWith(codePrefix));

    expect(readSupplierCsv(name)).toBe(formatSupplierCsv(supplierDesigns, currency));
  });

  it.each([
    ['type', ['optical', 'sunglasses']],
    ['gender', ['kids', 'men', 'unisex', 'women']],
    ['shape', ['aviator', 'cat_eye', 'geometric', 'other', 'oval', 'rectangle', 'round', 'square']],
    ['material', ['acetate', 'metal', 'mixed', 'other', 'titanium']],
    ['rim', ['full', 'half', 'rimless']],
  ])('covers every %s', (column, expectedValues) => {
    expect(listColumnValues(column)).toEqual(expectedValues);
  });

  it('contains every file that its rows refer to', () => {
    const filePaths = ['image', 'gallery', 'texture', 'model_file'].flatMap(listColumnValues);

    expect(filePaths.filter(filePath => !existsSync(resolveCatalogPath(filePath)))).toEqual([]);
  });

  it('is smaller than 25 MB', () => {
    const filePaths = readdirSync(resolveCatalogPath('.'), { recursive: true, encoding: 'utf8' });

    const byteCount = filePaths.reduce(
      (total, filePath) => total + statSync(resolveCatalogPath(filePath)).size,
      0,
    );

    expect(byteCount).toBeLessThan(25_000_000);
  });
});

describe.each(designs.filter(({ hasModel }) => hasModel))('the model of $model', design => {
  const bytes = new Uint8Array(readFileSync(resolveCatalogPath(getModelPath(design))));

  it('is valid glTF', async () => {
    const { issues } = await validateBytes(bytes);

    expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
  });

  it('has lenses that span two lens widths and the bridge', async () => {
    const [lensWidthMm, bridgeMm] = design.size.split('-').map(Number);
    const { scene } = await new GLTFLoader().parseAsync(bytes.buffer, '');

    const bounds = new Box3()
      .expandByObject(scene.getObjectByName('lens_left')!)
      .expandByObject(scene.getObjectByName('lens_right')!);

    expect((bounds.max.x - bounds.min.x) * 1000).toBeCloseTo(2 * lensWidthMm + bridgeMm);
  });
});
