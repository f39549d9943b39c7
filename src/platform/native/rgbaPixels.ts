import type { RawPixelData } from 'react-native-nitro-image';
import type { RgbaImage } from '../media';

/** Reorders the channels of `rawData`, whose `pixelFormat` spells their order in memory. */
export function convertToRgba({ buffer, width, height, pixelFormat }: RawPixelData): RgbaImage {
  const source = new Uint8Array(buffer);
  const pixelSize = pixelFormat.length;
  if (pixelFormat === 'unknown' || source.length !== width * height * pixelSize) {
    throw new Error(
      `Cannot read ${source.length} bytes as ${width} × ${height} pixels of format ${pixelFormat}`,
    );
  }
  if (pixelFormat === 'RGBA' || pixelFormat === 'RGBX') {
    return { widthPx: width, heightPx: height, pixels: source };
  }

  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (
    let sourceIndex = 0, index = 0;
    index < pixels.length;
    sourceIndex += pixelSize, index += 4
  ) {
    pixels[index] = source[sourceIndex + redOffset];
    pixels[index + 1] = source[sourceIndex + greenOffset];
    pixels[index + 2] = source[sourceIndex + blueOffset];
  }
  return { widthPx: width, heightPx: height, pixels };
}
