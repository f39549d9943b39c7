import type { Texture } from 'three';
import type { FrameVariant } from '../../../api/types';
import type { DeviceServices } from '../../../platform/DeviceServices';
import type { CatalogFrame } from '../../catalog/catalogFrame';
import type { FileCache } from '../../sync/files/FileCache';
import type { StyledFrame } from '../scene/FrameMeshes';
import { configureTexture, type LoadedModel, loadFrameModel } from './loadFrameModel';
import { getSurface } from './surfaces';

export interface LoadedFrame extends StyledFrame {
  frame: CatalogFrame;
  variant: FrameVariant;
  /** The variant's texture could not be loaded, so its flat colour is drawn. */
  isTextureMissing: boolean;
}

/** Resolves to null for a frame without a model. */
export type FrameLoader = (
  frame: CatalogFrame,
  variant: FrameVariant,
) => Promise<LoadedFrame | null>;

/** Covers going back and forth between the few frames that a client is deciding on. */
const CACHE_SIZE = 8;

/** Returns a function that keeps the most recently used results of the loads that succeeded. */
function createCache<Value>(): (key: string, load: () => Promise<Value>) => Promise<Value> {
  const values = new Map<string, Value>();
  return async (key, load) => {
    const value = values.get(key) ?? (await load());
    values.delete(key);
    values.set(key, value);
    if (values.size > CACHE_SIZE) {
      values.delete([...values.keys()][0]);
    }
    return value;
  };
}

export function createFrameLoader(
  { files, graphics }: Pick<DeviceServices, 'files' | 'graphics'>,
  fileCache: Pick<FileCache, 'ensureFile'>,
): FrameLoader {
  const getModel = createCache<LoadedModel>();
  const getTexture = createCache<Texture>();

  async function loadModel(url: string, spanMm: number): Promise<LoadedModel> {
    const bytes = await files.readBytes(await fileCache.ensureFile(url));
    return loadFrameModel(graphics, { name: url.slice(url.lastIndexOf('/') + 1), bytes }, spanMm);
  }

  async function loadTexture(url: string): Promise<Texture> {
    const uri = files.getUri(await fileCache.ensureFile(url));
    return configureTexture(await graphics.loadTexture(uri));
  }

  return async (frame, variant) => {
    const { modelUrl, material } = frame;
    const { textureUrl } = variant;
    if (modelUrl === null) {
      return null;
    }
    const spanMm = 2 * frame.lensWidthMm + frame.bridgeMm;
    const [{ model, partTextures }, variantTexture] = await Promise.all([
      getModel(`${modelUrl} ${spanMm}`, () => loadModel(modelUrl, spanMm)),
      textureUrl ? getTexture(textureUrl, () => loadTexture(textureUrl)).catch(() => null) : null,
    ]);
    const isModelColour = variant.id === frame.variants[0].id;
    const finish = { material, variant, variantTexture, isModelColour };
    return {
      frame,
      variant,
      model,
      surfaces: model.parts.map((part, index) => getSurface(part, partTextures[index], finish)),
      isTextureMissing: textureUrl !== null && variantTexture === null,
    };
  };
}
