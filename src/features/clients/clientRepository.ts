import type { SqlExecutor } from '../../database/Database';
import { normalizeSearchText } from '../../database/searchText';
import type { SqlValue } from '../../platform/sqlite';
import type { Account } from '../../store/Account';
import type { ClientDetails, ClientName } from './client';
import { removeUnreferencedFiles } from './clientFiles';

export interface ClientRow extends ClientDetails {
  id: string;
  referenceNumber: number;
  lastVisitAt: string;
}

export interface ClientDraft {
  /** Null for a new client. */
  id: string | null;
  details: ClientDetails;
}

export interface DuplicateClient extends ClientName {
  referenceNumber: number;
  phone: string | null;
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function getSearchValues({ firstName, lastName, phone }: ClientDetails): SqlValue[] {
  return [normalizeSearchText(`${firstName} ${lastName}`), extractDigits(phone ?? '')];
}

export function getClientRow(database: SqlExecutor, clientId: string): Promise<ClientRow | null> {
  return database.selectRow(
    `SELECT id, referenceNumber, firstName, lastName, dateOfBirth, phone, email, pdMm, faceShape,
       notes, lastVisitAt
     FROM clients WHERE id = ?`,
    [clientId],
  );
}

export async function countClients(database: SqlExecutor): Promise<number> {
  const [row] = await database.selectRows<{ clientCount: number }>(
    'SELECT count(*) AS clientCount FROM clients',
  );
  return row.clientCount;
}

/** Finds another client with the same normalised name and phone digits. Blank phones match. */
export function findDuplicateClient(
  database: SqlExecutor,
  { id, details }: ClientDraft,
): Promise<DuplicateClient | null> {
  return database.selectRow(
    `SELECT firstName, lastName, referenceNumber, phone FROM clients
     WHERE searchName = ? AND phoneDigits = ? AND id IS NOT ? LIMIT 1`,
    [...getSearchValues(details), id],
  );
}

/** Returns the client's id. */
export async function saveClient(
  { database, services }: Account,
  { id, details }: ClientDraft,
): Promise<string> {
  const { firstName, lastName, dateOfBirth, phone, email, pdMm, faceShape, notes } = details;
  const now = new Date().toISOString();
  const columns = `firstName, lastName, dateOfBirth, phone, email, pdMm, faceShape, notes,
    searchName, phoneDigits, updatedAt`;
  const values = [firstName, lastName, dateOfBirth, phone, email, pdMm, faceShape, notes];
  const columnValues = [...values, ...getSearchValues(details), now];
  const placeholders = columnValues.map(() => '?').join(', ');

  // Not an upsert: its insert branch would use up a reference number on every edit.
  if (id) {
    await database.execute(`UPDATE clients SET (${columns}) = (${placeholders}) WHERE id = ?`, [
      ...columnValues,
      id,
    ]);
    return id;
  }
  const newId = services.crypto.createUuid();
  await database.execute(
    `INSERT INTO clients (${columns}, id, lastVisitAt, createdAt) VALUES (${placeholders}, ?, ?, ?)`,
    [...columnValues, newId, now, now],
  );
  return newId;
}

export function recordVisit(database: SqlExecutor, clientId: string): Promise<void> {
  return database.execute('UPDATE clients SET lastVisitAt = ? WHERE id = ?', [
    new Date().toISOString(),
    clientId,
  ]);
}

/** The schema cascades to photos, placements and the shortlist, and lists their files. */
export async function deleteClient(account: Account, clientId: string): Promise<void> {
  await account.database.execute('DELETE FROM clients WHERE id = ?', [clientId]);
  await removeUnreferencedFiles(account);
}
