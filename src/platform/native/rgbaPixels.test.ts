import { convertToRgba } from './rgbaPixels';

describe('convertToRgba', () => {
  it.each([
    ['RGBA', [1, 2, 3, 255, 4, 5, 6, 255]],
    ['RGBX', [1, 2, 3, 255, 4, 5, 6, 255]],
    ['BGRA', [3, 2, 1, 255, 6, 5, 4, 255]],
    ['BGRX', [3, 2, 1, 0, 6, 5, 4, 0]],
    ['ARGB', [255, 1, 2, 3, 255, 4, 5, 6]],
    ['XRGB', [0, 1, 2, 3, 0, 4, 5, 6]],
    ['ABGR', [255, 3, 2, 1, 255, 6, 5, 4]],
    ['XBGR', [0, 3, 2, 1, 0, 6, 5, 4]],
    ['RGB', [1, 2, 3, 4, 5, 6]],
    ['BGR', [3, 2, 1, 6, 5, 4]],
  ] as const)('orders %s pixels as red, green, blue', (pixelFormat, bytes) => {
    const { buffer } = Uint8Array.from(bytes);

    const image = convertToRgba({ buffer, width: 2, height: 1, pixelFormat });

    expect(image).toEqual({
      widthPx: 2,
      heightPx: 1,
      pixels: Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255),
    });
  });

  it('refuses an unknown pixel format', () => {
    const buffer = new ArrayBuffer(4);

    expect(() => convertToRgba({ buffer, width: 1, height: 1, pixelFormat: 'unknown' })).toThrow(
      'format unknown',
    );
  });

  it('refuses a buffer with padded rows', () => {
    const buffer = new ArrayBuffer(16);

    expect(() => convertToRgba({ buffer, width: 1, height: 2, pixelFormat: 'RGBA' })).toThrow(
      'Cannot read 16 bytes as 1 × 2 pixels',
    );
  });
});
