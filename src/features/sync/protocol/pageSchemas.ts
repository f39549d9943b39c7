import { z } from 'zod';
import type { Frame, FramePage, FrameVariant, SupplierPage } from '../../../api/types';

// Frames are checked by plain predicates: without a JIT, a zod object for each frame and variant
// costs more than storing them. Enum values pass unchecked, so that a newer server can add one.

type Unchecked<Shape> = Partial<Record<keyof Shape, unknown>> | null | undefined;

function isValidVariant(variant: Unchecked<FrameVariant>): boolean {
  return (
    typeof variant?.id === 'string' &&
    typeof variant.colourName === 'string' &&
    typeof variant.colourHex === 'string' &&
    typeof variant.colourFamily === 'string' &&
    (variant.priceMinor === null || typeof variant.priceMinor === 'number') &&
    (variant.imageUrl === null || typeof variant.imageUrl === 'string') &&
    (variant.thumbnailUrl === null || typeof variant.thumbnailUrl === 'string') &&
    (variant.textureUrl === null || typeof variant.textureUrl === 'string')
  );
}

function isValidFrame(frame: Unchecked<Frame>): boolean {
  return (
    typeof frame?.id === 'string' &&
    typeof frame.supplierId === 'string' &&
    typeof frame.modelName === 'string' &&
    typeof frame.code === 'string' &&
    typeof frame.type === 'string' &&
    typeof frame.gender === 'string' &&
    typeof frame.shape === 'string' &&
    typeof frame.material === 'string' &&
    typeof frame.rimType === 'string' &&
    typeof frame.lensWidthMm === 'number' &&
    typeof frame.bridgeMm === 'number' &&
    typeof frame.templeMm === 'number' &&
    typeof frame.updatedAt === 'string' &&
    (frame.priceMinor === null || typeof frame.priceMinor === 'number') &&
    (frame.currency === null || typeof frame.currency === 'string') &&
    (frame.currencyExponent === null || typeof frame.currencyExponent === 'number') &&
    (frame.modelUrl === null || typeof frame.modelUrl === 'string') &&
    Array.isArray(frame.imageUrls) &&
    frame.imageUrls.every(url => typeof url === 'string') &&
    Array.isArray(frame.variants) &&
    frame.variants.length > 0 &&
    frame.variants.every(isValidVariant)
  );
}

export const supplierPageSchema: z.ZodType<SupplierPage> = z.object({
  suppliers: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      active: z.boolean(),
      frameCount: z.number(),
      updatedAt: z.string(),
    }),
  ),
  nextUpdatedSince: z.string(),
  resetRequired: z.boolean(),
});

export const framePageSchema: z.ZodType<FramePage> = z
  .object({
    frames: z.custom<Frame[]>(frames => Array.isArray(frames) && frames.every(isValidFrame)),
    removedIds: z.array(z.string()),
    nextCursor: z.string().nullable(),
    nextUpdatedSince: z.string().nullable(),
    resetRequired: z.boolean(),
  })
  .refine(page => page.nextCursor !== null || page.nextUpdatedSince !== null);
