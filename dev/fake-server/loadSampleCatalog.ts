import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { buildFrame, buildSupplier, type FrameOverrides } from './catalogFixtures';
import sampleCatalog from './catalog.json';
import type { FakeCatalog, FileExtension } from './FakeCatalog';

/** In catalog.json, each URL field holds a path relative to this directory. */
const FILE_DIRECTORY = join(__dirname, '../demo-catalog');

export function loadSampleCatalog(catalog: FakeCatalog): void {
  const storeFile = (path: string): string =>
    catalog.addFile(
      readFileSync(join(FILE_DIRECTORY, path)),
      extname(path).slice(1) as FileExtension,
    );
  const storeOptionalFile = (path?: string | null): string | null =>
    path ? storeFile(path) : null;

  catalog.put({
    suppliers: sampleCatalog.suppliers.map(supplier => buildSupplier(supplier)),
    frames: (sampleCatalog.frames as FrameOverrides[]).map(frame =>
      buildFrame({
        ...frame,
        imageUrls: frame.imageUrls?.map(storeFile) ?? [],
        modelUrl: storeOptionalFile(frame.modelUrl),
        variants: frame.variants?.map(variant => ({
          ...variant,
          imageUrl: storeOptionalFile(variant.imageUrl),
          thumbnailUrl: storeOptionalFile(variant.imageUrl),
          textureUrl: storeOptionalFile(variant.textureUrl),
        })),
      }),
    ),
  });
}
