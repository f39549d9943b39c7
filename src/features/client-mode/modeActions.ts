import { z } from 'zod';
import type { Account } from '../../store/Account';
import type { AccountThunk } from '../../store/createAccountStore';
import { localApi } from '../../store/localApi';
import { getStorageKey } from '../../store/storageKeys';
import { filterSlice } from '../catalog/filterSlice';
import { recordVisit } from '../clients/clientRepository';
import { modeChanged } from './modeSlice';

const storedModeSchema = z.object({
  current: z.enum(['retailer', 'client']),
  activeClientId: z.string().nullable(),
});

type StoredMode = z.infer<typeof storedModeSchema>;

// Not left to redux-persist, which writes late and does not report a failed write.
function writeMode({ services, userId }: Account, mode: StoredMode): Promise<void> {
  return services.storage.setItem(getStorageKey(userId, 'mode'), JSON.stringify(mode));
}

/** Loads the stored mode. A missing or unreadable value gives guest client mode. */
export function restoreMode(): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, { services, userId }) => {
    try {
      const storedText = await services.storage.getItem(getStorageKey(userId, 'mode'));
      dispatch(modeChanged(storedModeSchema.parse(JSON.parse(storedText ?? ''))));
    } catch {
      dispatch(modeChanged({ current: 'client', activeClientId: null }));
    }
  };
}

/** Rejects and stays in retailer mode if the mode cannot be stored. Null starts a guest visit. */
export function enterClientMode(clientId: string | null): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, account) => {
    if (clientId) {
      await recordVisit(account.database, clientId);
      dispatch(localApi.util.invalidateTags(['Client']));
    }
    const mode: StoredMode = { current: 'client', activeClientId: clientId };
    await writeMode(account, mode);
    dispatch(filterSlice.actions.searchTextChanged(''));
    dispatch(modeChanged(mode));
  };
}

/** Call it only after a PIN or password check. `clientId` selects the Client Detail to open. */
export function enterRetailerMode(clientId: string | null): AccountThunk<Promise<void>> {
  return async (dispatch, _getState, account) => {
    // A full disk must not lock staff out. The worst outcome is client mode after a restart.
    await writeMode(account, { current: 'retailer', activeClientId: null }).catch(() => undefined);
    dispatch(filterSlice.actions.searchTextChanged(''));
    dispatch(modeChanged({ current: 'retailer', activeClientId: clientId }));
  };
}
