import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../../components/IconRow';
import { useToast } from '../../../components/Toast';
import { Toggle } from '../../../components/Toggle';
import { useAccountSelector } from '../../../store/hooks';
import { describeSaveError } from '../../../store/localApi';
import { selectIsClientMode } from '../../client-mode/modeSlice';
import { useSetStockFlagMutation } from '../catalogEndpoints';
import type { CatalogFrame } from '../catalogFrame';

/** A switch for staff, and plain text in client mode. */
export function StockRow({ frame }: { frame: CatalogFrame }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const [setStockFlag] = useSetStockFlagMutation();

  async function saveStockFlag(isInStore: boolean): Promise<void> {
    const { error } = await setStockFlag({ frameId: frame.id, isInStore });
    if (error) {
      showToast({ message: describeSaveError(error), isError: true });
    }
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
