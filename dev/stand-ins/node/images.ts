import sharp from 'sharp';
import type { ImageService } from '../../../src/platform/media';
import type { VirtualDisk } from '../VirtualDisk';

export function createNodeImageService(disk: VirtualDisk): ImageService {
  return {
    async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
      const { data, info } = await sharp(await disk.readUri(sourceUri))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      return { uri: disk.createTemporaryFile(data), widthPx: info.width, heightPx: info.height };
    },
    async readPixels(uri) {
      const { data, info } = await sharp(await disk.readUri(uri))
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { widthPx: info.width, heightPx: info.height, pixels: data };
    },
  };
}
