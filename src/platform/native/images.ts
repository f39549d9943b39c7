import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';
import type { ImageFile, ImageService } from '../media';
import { convertUriToPath } from './fileUris';
import { convertToRgba } from './rgbaPixels';

/**
 * Writes `sourceUri` as a temporary JPEG after the operations that `addOperations` queues. Loading
 * applies the EXIF orientation to the pixels, and saving copies no metadata.
 */
export async function saveEditedJpeg(
  sourceUri: string,
  quality: number,
  addOperations: (context: ImageManipulatorContext, original: ImageRef) => void,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let edited: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    addOperations(context, original);
    edited = await context.renderAsync();
    const result = await edited.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: result.uri, widthPx: result.width, heightPx: result.height };
  } finally {
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
    edited?.release();
    original?.release();
    context.release();
  }
}

export const imageService: ImageService = {
  encodeJpeg: (sourceUri, { maxEdgePx, quality }) =>
    saveEditedJpeg(sourceUri, quality, (context, { width, height }) => {
      const scale = maxEdgePx / Math.max(width, height);
      if (scale < 1) {
        context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
      }
    }),

  async readPixels(uri) {
    const image = await Images.loadFromFileAsync(convertUriToPath(uri));
    try {
      return convertToRgba(await image.toRawPixelDataAsync());
    } finally {
      image.dispose();
    }
  },
};
