import { useTranslation } from 'react-i18next';
import { useAccountSelector } from '../../store/hooks';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import { selectMode } from '../client-mode/modeSlice';
import { useRemoveFavouritesMutation, useRemoveShortlistItemsMutation } from './shortlistEndpoints';

/** Returns a function that removes items for staff, and only their favourite mark for a client. */
export function useShortlistRemoval(): (itemIds: string[]) => void {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const mode = useAccountSelector(selectMode);
  const [removeShortlistItems] = useRemoveShortlistItemsMutation();
  const [removeFavourites] = useRemoveFavouritesMutation();
  const removeByIds = mode === 'client' ? removeFavourites : removeShortlistItems;
  return itemIds => void reportSave(removeByIds(itemIds), t(`shortlist.${mode}.removed`));
}
