import type { FrameVariant } from '../../api/types';
import type { CatalogFrame } from '../catalog/catalogFrame';
import type { UnavailableReason } from '../catalog/visibility';
import type { Mode } from '../client-mode/modeSlice';
import type { PhotoAngle, PixelPoint } from '../photos/clientPhoto';

export interface SnapshotDetails {
  angle: PhotoAngle;
  /** The size label that Try-On showed, such as "Resized 112%". */
  scaleLabel: string;
  widthPx: number;
  heightPx: number;
  /** In snapshot pixels. */
  pupils: [PixelPoint, PixelPoint] | null;
}

export interface ShortlistItem {
  id: string;
  frameId: string;
  variantId: string;
  /** The names and the size are those at the time the item was added. */
  supplierName: string;
  modelName: string;
  code: string;
  colourName: string;
  sizeLabel: string;
  snapshot: (SnapshotDetails & { filePath: string }) | null;
  favourite: boolean;
  thumbnailUrl: string | null;
  unavailableReason: UnavailableReason | null;
}

export interface ShortlistAddition {
  clientId: string;
  frame: CatalogFrame;
  variant: FrameVariant;
  /** What a client adds is also a favourite. */
  source: Mode;
}

export interface SnapshotAddition extends ShortlistAddition {
  snapshotUri: string;
  details: SnapshotDetails;
}
