import type { ImageService, PhotoLibraryService } from '../../../src/platform/media';
import type { VirtualDisk } from '../VirtualDisk';

export function drawImage(
  source: CanvasImageSource,
  widthPx: number,
  heightPx: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(widthPx, heightPx).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error('The browser has no 2D canvas context');
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, widthPx, heightPx);
  return context;
}

export async function saveTemporaryJpeg(
  disk: VirtualDisk,
  canvas: OffscreenCanvas,
  quality: number,
): Promise<string> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return disk.createTemporaryFile(new Uint8Array(await jpeg.arrayBuffer()));
}

export function createBrowserImageService(disk: VirtualDisk): ImageService {
  /** createImageBitmap applies the EXIF orientation. */
  async function decodeImage(uri: string): Promise<ImageBitmap> {
    return createImageBitmap(new Blob([new Uint8Array(await disk.readUri(uri))]));
  }

  return {
    async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
      const image = await decodeImage(sourceUri);
      const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
      const widthPx = Math.max(1, Math.round(image.width * scale));
      const heightPx = Math.max(1, Math.round(image.height * scale));
      const { canvas } = drawImage(image, widthPx, heightPx);
      return { uri: await saveTemporaryJpeg(disk, canvas, quality), widthPx, heightPx };
    },
    async readPixels(uri) {
      const image = await decodeImage(uri);
      const { width, height } = image;
      const { data } = drawImage(image, width, height).getImageData(0, 0, width, height);
      return { widthPx: width, heightPx: height, pixels: new Uint8Array(data.buffer) };
    },
  };
}

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserPhotoLibrary(disk: VirtualDisk): PhotoLibraryService {
  return {
    async pickPhoto() {
      const file = await chooseFile();
      return file && disk.createTemporaryFile(new Uint8Array(await file.arrayBuffer()));
    },
  };
}
