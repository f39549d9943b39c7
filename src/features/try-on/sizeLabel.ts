import { i18n } from '../../locales/i18n';
import type { ScaleSource } from './pose/facePose';

export interface SizeLabel {
  kind: 'trueSize' | 'approximate' | 'resized';
  text: string;
}

export function getSizeLabel(
  scaleSource: ScaleSource,
  pdMm: number | null,
  scale: number,
): SizeLabel {
  if (scale !== 1) {
    return {
      kind: 'resized',
      text: i18n.t('tryOn.size.resized', { percent: Math.round(100 * scale) }),
    };
  }
  return scaleSource === 'measured' && pdMm !== null
    ? { kind: 'trueSize', text: i18n.t('tryOn.size.trueSize', { pdMm }) }
    : { kind: 'approximate', text: i18n.t('tryOn.size.approximate') };
}
