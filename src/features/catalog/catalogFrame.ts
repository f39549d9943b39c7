import type { Frame, FrameVariant } from '../../api/types';

export interface CatalogFrame extends Frame {
  supplierName: string;
  isInStore: boolean;
}

type FrameSize = Pick<Frame, 'lensWidthMm' | 'bridgeMm' | 'templeMm'>;

/** Returns `lens–bridge–temple`, such as 52–18–140. */
export function formatSizeLabel({ lensWidthMm, bridgeMm, templeMm }: FrameSize): string {
  return `${lensWidthMm}–${bridgeMm}–${templeMm}`;
}

/** Returns the variant with `variantId`, or the first one if the frame has no such variant. */
export function getVariant(frame: Frame, variantId: string | undefined): FrameVariant {
  return frame.variants.find(variant => variant.id === variantId) ?? frame.variants[0];
}

export function hasVaryingPrices({ variants }: Frame): boolean {
  return variants.some(variant => variant.priceMinor !== variants[0].priceMinor);
}

/** Converts `priceMinor` to major units with the frame's own exponent. */
export function toMajorUnits(priceMinor: number | null, frame: Frame): number | null {
  return priceMinor === null ? null : priceMinor / 10 ** (frame.currencyExponent ?? 0);
}
