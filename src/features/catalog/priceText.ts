import type { Frame, FrameVariant } from '../../api/types';
import { i18n } from '../../locales/i18n';
import { hasVaryingPrices, toMajorUnits } from './catalogFrame';

/** Formatters are slow to construct in Hermes. */
const formatCache = new Map<string, Intl.NumberFormat>();

/**
 * Formats `amount` in the tablet's locale: with the symbol for the store's currency and the ISO
 * code for any other. A whole amount has no decimals, and any other has `exponent` decimals.
 */
export function formatAmount(
  amount: number,
  currency: string,
  exponent: number,
  storeCurrency: string,
): string {
  const decimalCount = Number.isInteger(amount) ? 0 : exponent;
  const currencyDisplay = currency === storeCurrency ? 'symbol' : 'code';
  const key = `${currency} ${currencyDisplay} ${decimalCount}`;
  const format =
    formatCache.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatCache.set(key, format);
  return format.format(amount);
}

/** Returns the price of `variant`, or without one the frame's lowest price. */
export function formatPrice(
  frame: Frame,
  variant: FrameVariant | undefined,
  storeCurrency: string,
): string {
  const amount = toMajorUnits((variant ?? frame).priceMinor, frame);
  if (amount === null || frame.currency === null) {
    return i18n.t('catalog.price.onRequest');
  }
  const price = formatAmount(amount, frame.currency, frame.currencyExponent ?? 0, storeCurrency);
  return !variant && hasVaryingPrices(frame) ? i18n.t('catalog.price.from', { price }) : price;
}
