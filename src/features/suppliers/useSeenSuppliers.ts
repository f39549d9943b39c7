import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../../store/Account';
import { useMarkSuppliersSeenMutation } from './supplierEndpoints';

/** Returns a function that records a supplier as shown. Its "New" mark ends on unmount. */
export function useSeenSuppliers(): (supplierId: string) => void {
  const { closeSignal } = useAccount();
  const [markSuppliersSeen] = useMarkSuppliersSeenMutation();
  const [shownIds] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      if (shownIds.size > 0 && !closeSignal.aborted) {
        void markSuppliersSeen([...shownIds]);
      }
    },
    [shownIds, closeSignal, markSuppliersSeen],
  );

  return useCallback(supplierId => shownIds.add(supplierId), [shownIds]);
}
