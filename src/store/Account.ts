import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import type { Authorization } from '../api/httpClient';
import type { Database } from '../database/Database';
import type { DeviceServices } from '../platform/DeviceServices';

/** The resources of the signed-in account. Each account has its own database, files and store. */
export interface Account {
  userId: string;
  email: string;
  /** The `FileService` path that holds the database and all files of this account. */
  directory: string;
  database: Database;
  http: AxiosInstance;
  authorization: Authorization;
  services: DeviceServices;
  /** Aborts when the session ends, before the database closes. */
  closeSignal: AbortSignal;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires an AccountContext provider');
  }
  return account;
}
