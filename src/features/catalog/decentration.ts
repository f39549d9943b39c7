import type { Frame } from '../../api/types';
import { i18n } from '../../locales/i18n';

type FrameFront = Pick<Frame, 'lensWidthMm' | 'bridgeMm'>;

export interface DecentrationText {
  /** Such as "4 mm in per eye". */
  summary: string;
  /** Such as "Frame PD 69 mm, client PD 61 mm". */
  detail: string;
}

function getFramePdMm(frame: FrameFront): number {
  return frame.lensWidthMm + frame.bridgeMm;
}

/** Returns the decentration per eye. It is positive towards the nose. */
export function getDecentrationMm(frame: FrameFront, pdMm: number): number {
  return (getFramePdMm(frame) - pdMm) / 2;
}

export function describeDecentration(frame: FrameFront, pdMm: number): DecentrationText {
  const decentrationMm = getDecentrationMm(frame, pdMm);
  const distanceMm = Math.round(Math.abs(decentrationMm) * 100) / 100;
  const direction = decentrationMm > 0 ? 'inward' : 'outward';
  return {
    summary: i18n.t(`catalog.decentration.${distanceMm === 0 ? 'none' : direction}`, {
      distanceMm,
    }),
    detail: i18n.t('catalog.decentration.detail', { framePdMm: getFramePdMm(frame), pdMm }),
  };
}
