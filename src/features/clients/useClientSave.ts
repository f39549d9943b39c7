import { useState } from 'react';
import { describeSaveError } from '../../store/localApi';
import type { ClientDetails } from './client';
import { useLazyFindDuplicateClientQuery, useSaveClientMutation } from './clientEndpoints';
import type { DuplicateClient } from './clientRepository';

interface ClientSave {
  /** Saves, or sets `duplicate` if `shouldCheckDuplicates` and a match exists. */
  saveDetails(details: ClientDetails, shouldCheckDuplicates: boolean): Promise<void>;
  duplicate: DuplicateClient | null;
  dismissDuplicate(): void;
  error: string | undefined;
}

export function useClientSave(id: string | null, onSaved: (clientId: string) => void): ClientSave {
  const [findDuplicateClient] = useLazyFindDuplicateClientQuery();
  const [saveClient] = useSaveClientMutation();
  const [duplicate, setDuplicate] = useState<DuplicateClient | null>(null);
  const [error, setError] = useState<string>();

  async function saveDetails(details: ClientDetails, shouldCheck: boolean): Promise<void> {
    setError(undefined);
    setDuplicate(null);
    try {
      const match = shouldCheck ? await findDuplicateClient({ id, details }).unwrap() : null;
      if (match) {
        setDuplicate(match);
      } else {
        onSaved(await saveClient({ id, details }).unwrap());
      }
    } catch (saveError) {
      setError(describeSaveError(saveError));
    }
  }

  return { saveDetails, duplicate, dismissDuplicate: () => setDuplicate(null), error };
}
