import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameVariant } from '../../api/types';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAccountSelector } from '../../store/hooks';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import type { CatalogFrame } from '../catalog/catalogFrame';
import { type Mode, selectActiveClientId, selectMode } from '../client-mode/modeSlice';
import { useAddToShortlistMutation, useGetShortlistQuery } from './shortlistEndpoints';
import { useShortlistRemoval } from './useShortlistRemoval';

interface ShortlistToggle {
  mode: Mode;
  isSelected: boolean;
  toggleSelection(): void;
  /** Asks before staff remove snapshots or a client's favourite. */
  confirmationDialog: ReactElement | null;
}

/**
 * Staff toggle the shortlist and clients toggle their favourites. Returns null without an active
 * client.
 */
export function useShortlistToggle(
  frame: CatalogFrame,
  variant: FrameVariant,
): ShortlistToggle | null {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const mode = useAccountSelector(selectMode);
  const clientId = useAccountSelector(selectActiveClientId);
  const { currentData: shortlist = [] } = useGetShortlistQuery(clientId ?? skipToken);
  const [addToShortlist] = useAddToShortlistMutation();
  const removeByIds = useShortlistRemoval();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!clientId) {
    return null;
  }

  const addition = { clientId, frame, variant, source: mode };
  const items = shortlist.filter(
    item => item.variantId === variant.id && (mode === 'retailer' || item.favourite),
  );

  function removeItems(): void {
    setIsConfirming(false);
    removeByIds(items.map(item => item.id));
  }

  function toggleSelection(): void {
    if (items.length === 0) {
      void reportSave(addToShortlist(addition), t(`shortlist.${mode}.added`));
    } else if (mode === 'retailer' && items.some(item => item.snapshot || item.favourite)) {
      setIsConfirming(true);
    } else {
      removeItems();
    }
  }

  const confirmationDialog = isConfirming ? (
    <ConfirmDialog
      icon="trash-outline"
      title={t('shortlist.removeTitle', { name: frame.modelName })}
      message={t('shortlist.removeMessage')}
      confirmLabel={t('shortlist.remove')}
      isDestructive
      onConfirm={removeItems}
      onCancel={() => setIsConfirming(false)}
    />
  ) : null;

  return { mode, isSelected: items.length > 0, toggleSelection, confirmationDialog };
}
