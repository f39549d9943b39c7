import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import { filterSlice } from '../features/catalog/filterSlice';
import { modeSlice } from '../features/client-mode/modeSlice';
import { pinLockSlice } from '../features/client-mode/pinLockSlice';
import { syncSlice } from '../features/sync/syncSlice';
import type { Account } from './Account';
import { localApi } from './localApi';
import { getStorageKey } from './storageKeys';

export interface AccountState {
  mode: ReturnType<typeof modeSlice.reducer>;
  pinLock: ReturnType<typeof pinLockSlice.reducer>;
  filter: ReturnType<typeof filterSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
  local: ReturnType<typeof localApi.reducer>;
}

export type AccountDispatch = ThunkDispatch<AccountState, Account, UnknownAction>;
export type AccountThunk<Result = void> = ThunkAction<Result, AccountState, Account, UnknownAction>;
export type AccountStore = Store<AccountState> & { dispatch: AccountDispatch };

/** Resolves once the persisted filter has been read. */
export function createAccountStore(
  account: Account,
): Promise<{ store: AccountStore; persistor: Persistor }> {
  const filterPersistence = {
    key: getStorageKey(account.userId, 'filter'),
    keyPrefix: '',
    storage: account.services.storage,
    whitelist: ['applied', 'sortOrder'],
    timeout: 0,
  };
  const store = configureStore({
    reducer: combineReducers({
      mode: modeSlice.reducer,
      pinLock: pinLockSlice.reducer,
      filter: persistReducer(filterPersistence, filterSlice.reducer),
      sync: syncSlice.reducer,
      local: localApi.reducer,
    }),
    // The cache holds client records, which must not reach a debugger. It is also too large for
    // the development checks to walk after every action.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: account },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
