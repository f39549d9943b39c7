import type { FrameColour } from '../colours';

export type ViewName = 'three-quarter' | 'front' | 'side';

export interface PictureRequest {
  modelDataUrl: string;
  textureDataUrl: string | null;
  colour: FrameColour;
  view: ViewName;
  width: number;
  height: number;
}

declare global {
  /** Defined in the browser by page.ts. Resolves to a PNG data URL. */
  var renderProductPicture: (request: PictureRequest) => Promise<string>;
}
