import type { JpegOptions } from '../../platform/media';

/** The encoding of every stored photo. Detection runs on the encoded file. */
export const PHOTO_FORMAT: JpegOptions = { maxEdgePx: 1600, quality: 0.8 };
