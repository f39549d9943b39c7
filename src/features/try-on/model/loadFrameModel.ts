import { RepeatWrapping, type Texture } from 'three';
import type { GraphicsService } from '../../../platform/graphics';
import { createFrameModel, type FrameModel } from './frameModel';
import { type EmbeddedImage, readGlb } from './readGlb';

/** The file is corrupt, or uses a feature that the tablet cannot decode. */
export class UnreadableModelError extends Error {}

export interface LoadedModel {
  model: FrameModel;
  /** The base colour texture of each part. */
  partTextures: (Texture | null)[];
}

export interface ModelFile {
  /** Unique to the content. */
  name: string;
  bytes: ArrayBuffer;
}

/** Applies glTF's conventions: the first row is at V = 0, and the image repeats. */
export function configureTexture(texture: Texture): Texture {
  return Object.assign(texture, { flipY: false, wrapS: RepeatWrapping, wrapT: RepeatWrapping });
}

async function parseModel(bytes: ArrayBuffer, spanMm: number): Promise<FrameModel> {
  try {
    return createFrameModel(await readGlb(bytes), spanMm);
  } catch (error) {
    throw new UnreadableModelError(String(error), { cause: error });
  }
}

/** `spanMm` is 2 × lens width + bridge. A part whose image cannot be decoded keeps its colour. */
export async function loadFrameModel(
  graphics: Pick<GraphicsService, 'decodeTexture'>,
  file: ModelFile,
  spanMm: number,
): Promise<LoadedModel> {
  const model = await parseModel(file.bytes, spanMm);
  const textures = new Map<string, Promise<Texture | null>>();

  function decodeOnce({ imageIndex, extension, bytes }: EmbeddedImage): Promise<Texture | null> {
    const fileName = `${file.name}-${imageIndex}.${extension}`;
    const texture =
      textures.get(fileName) ??
      graphics.decodeTexture({ fileName, bytes }).then(configureTexture, () => null);
    textures.set(fileName, texture);
    return texture;
  }

  const partTextures = await Promise.all(
    model.parts.map(async ({ image }) => image && decodeOnce(image)),
  );
  return { model, partTextures };
}
