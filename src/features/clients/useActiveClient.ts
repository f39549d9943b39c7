import { skipToken } from '@reduxjs/toolkit/query';
import { useAccountSelector } from '../../store/hooks';
import { selectActiveClientId } from '../client-mode/modeSlice';
import type { ClientRecord } from './client';
import { useGetClientQuery } from './clientEndpoints';

/** Returns the client being served, or null while there is none or the record is loading. */
export function useActiveClient(): ClientRecord | null {
  const clientId = useAccountSelector(selectActiveClientId);
  return useGetClientQuery(clientId ?? skipToken).currentData ?? null;
}
