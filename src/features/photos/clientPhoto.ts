export type PhotoAngle = 'front' | 'side';

/** `[x, y]` in photo pixels, from the top-left corner of the top-left pixel. */
export type PixelPoint = [number, number];

export interface FaceAnchors {
  /** Image-left first. */
  pupils: [PixelPoint, PixelPoint];
  noseBridge: PixelPoint;
  /** Top of the near ear. Null on a front photo. */
  earTop: PixelPoint | null;
  /**
   * The 468 detected landmarks as flat x, y, z in photo pixels, with z growing away from the
   * camera. Null when no face was detected and staff placed the markers.
   */
  landmarks: number[] | null;
}

export interface ClientPhoto {
  id: string;
  clientId: string;
  angle: PhotoAngle;
  filePath: string;
  widthPx: number;
  heightPx: number;
  capturedAt: string;
  faceAnchors: FaceAnchors | null;
}

export type ClientPhotos = Record<PhotoAngle, ClientPhoto | null>;
