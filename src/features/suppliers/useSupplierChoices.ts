import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { describeSaveError } from '../../store/localApi';
import { useListSuppliersQuery, useSaveSupplierChoicesMutation } from './supplierEndpoints';
import type { SupplierChoices, SupplierSummary } from './supplierRepository';
import { selectBulkTargets } from './supplierViews';

interface SupplierChoicesState {
  /** Undefined until loaded. */
  suppliers: SupplierSummary[] | undefined;
  isError: boolean;
  reload(): void;
  setEnabled(supplier: SupplierSummary, isEnabled: boolean): void;
  setAllEnabled(isEnabled: boolean): void;
}

function createChoices(suppliers: SupplierSummary[], isEnabled: boolean): SupplierChoices {
  return Object.fromEntries(suppliers.map(supplier => [supplier.id, isEnabled]));
}

/** The supplier list with its toggles. A choice shows before it is saved, and can be undone. */
export function useSupplierChoices(): SupplierChoicesState {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: storedSuppliers, isError, refetch } = useListSuppliersQuery();
  const [saveSupplierChoices] = useSaveSupplierChoicesMutation();
  // Laid over the query, whose result can predate the latest tap.
  const [localChoices, setLocalChoices] = useState<Partial<SupplierChoices>>({});

  const suppliers = useMemo(
    () =>
      storedSuppliers?.map(supplier => {
        const isEnabled = localChoices[supplier.id] ?? supplier.isEnabled;
        return isEnabled === supplier.isEnabled ? supplier : { ...supplier, isEnabled };
      }),
    [storedSuppliers, localChoices],
  );

  /** Resolves with whether the choices were saved. */
  const saveChoices = useCallback(
    async (choices: SupplierChoices): Promise<boolean> => {
      setLocalChoices(previous => ({ ...previous, ...choices }));
      const { error } = await saveSupplierChoices(choices);
      if (error) {
        setLocalChoices(previous =>
          Object.fromEntries(Object.entries(previous).filter(([id]) => !(id in choices))),
        );
        showToast({ message: describeSaveError(error), isError: true });
      }
      return !error;
    },
    [saveSupplierChoices, showToast],
  );

  const changeSuppliers = useCallback(
    async (targets: SupplierSummary[], isEnabled: boolean, message: string): Promise<void> => {
      if (await saveChoices(createChoices(targets, isEnabled))) {
        const undoChange = (): void => void saveChoices(createChoices(targets, !isEnabled));
        showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
      }
    },
    [saveChoices, showToast, t],
  );

  const setEnabled = useCallback(
    (supplier: SupplierSummary, isEnabled: boolean): void => {
      const { name, shortlistItemCount: count } = supplier;
      const disabledMessage =
        count > 0
          ? t('suppliers.disabledWithShortlists', { name, count })
          : t('suppliers.disabled', { name });
      const message = isEnabled ? t('suppliers.enabled', { name }) : disabledMessage;
      void changeSuppliers([supplier], isEnabled, message);
    },
    [changeSuppliers, t],
  );

  return {
    suppliers,
    isError,
    reload: () => void refetch(),
    setEnabled,
    setAllEnabled: isEnabled =>
      void changeSuppliers(
        selectBulkTargets(suppliers ?? [], isEnabled),
        isEnabled,
        t(isEnabled ? 'suppliers.allEnabled' : 'suppliers.allDisabled'),
      ),
  };
}
