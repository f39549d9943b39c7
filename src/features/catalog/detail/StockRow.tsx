import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../../components/IconRow';
import { Toggle } from '../../../components/Toggle';
import { useAccountSelector } from '../../../store/hooks';
import { useSaveFeedback } from '../../../store/useSaveFeedback';
import { selectIsClientMode } from '../../client-mode/modeSlice';
import { useSetStockFlagMutation } from '../catalogEndpoints';
import type { CatalogFrame } from '../catalogFrame';

/** A switch for staff, and plain text in client mode. */
export function StockRow({ frame }: { frame: CatalogFrame }): ReactElement {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const [setStockFlag] = useSetStockFlagMutation();

  function saveStockFlag(isInStore: boolean): void {
    void reportSave(setStockFlag({ frameId: frame.id, isInStore }));
  }

  if (isClientMode) {
    return (
      <IconRow
        icon="storefront-outline"
        title={t(frame.isInStore ? 'catalog.inStore' : 'catalog.detail.notInStore')}
      />
    );
  }
  return (
    <IconRow
      icon="storefront-outline"
      title={t('catalog.inStore')}
      trailing={
        <Toggle label={t('catalog.inStore')} isOn={frame.isInStore} onChange={saveStockFlag} />
      }
    />
  );
}
