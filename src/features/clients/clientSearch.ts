import type { SqlExecutor } from '../../database/Database';
import { splitSearchTerms } from '../../database/searchText';
import type { SqlValue } from '../../platform/sqlite';
import type { PixelPoint } from '../photos/clientPhoto';
import type { FacePhoto } from '../photos/faceRegion';
import type { ClientName } from './client';
import { extractDigits } from './clientRepository';

export const CLIENT_PAGE_SIZE = 40;

const NUMBER_PATTERN = /^[\d +().]*\d[\d +().]*$/;
const REFERENCE_PATTERN = /^c ?(\d+)$/;

/** The sort key of the last client on the previous page. */
export interface ClientCursor {
  lastVisitAt: string;
  referenceNumber: number;
}

export interface ClientSummary extends ClientName, ClientCursor {
  id: string;
  phone: string | null;
  shortlistCount: number;
  photoCount: number;
  frontPhoto: FacePhoto | null;
}

interface ClientSummaryColumns extends Omit<ClientSummary, 'frontPhoto'> {
  filePath: string | null;
  widthPx: number;
  heightPx: number;
  pupils: string | null;
}

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function buildTermCondition(term: string): SqlCondition {
  if (!NUMBER_PATTERN.test(term)) {
    return { sql: 'instr(searchName, ?)', parameters: [term] };
  }
  const digits = extractDigits(term);
  return {
    sql: '(instr(phoneDigits, ?) OR referenceNumber = ? OR instr(searchName, ?))',
    parameters: [digits, Number(digits), term],
  };
}

function buildSearchConditions(query: string): SqlCondition[] {
  const terms = splitSearchTerms(query);
  const wholeQuery = terms.join(' ');
  const referenceDigits = REFERENCE_PATTERN.exec(wholeQuery)?.[1];
  if (referenceDigits) {
    // "C-42" finds C-0042, and so does "C-004" while it is being typed.
    return [
      {
        sql: "(referenceNumber = ? OR instr(printf('%04d', referenceNumber), ?) = 1)",
        parameters: [Number(referenceDigits), referenceDigits],
      },
    ];
  }
  // The groups of a phone number form one term.
  return (NUMBER_PATTERN.test(wholeQuery) ? [wholeQuery] : terms).map(buildTermCondition);
}

function toSummary({
  filePath,
  widthPx,
  heightPx,
  pupils,
  ...client
}: ClientSummaryColumns): ClientSummary {
  const pupilPoints = pupils === null ? null : (JSON.parse(pupils) as [PixelPoint, PixelPoint]);
  return {
    ...client,
    frontPhoto: filePath === null ? null : { filePath, widthPx, heightPx, pupils: pupilPoints },
  };
}

/** Returns one page of the clients that match `query`, most recent visit first. */
export async function searchClients(
  database: SqlExecutor,
  query: string,
  cursor: ClientCursor | null,
): Promise<ClientSummary[]> {
  const conditions = buildSearchConditions(query);
  if (cursor) {
    conditions.push({
      sql: '(lastVisitAt, referenceNumber) < (?, ?)',
      parameters: [cursor.lastVisitAt, cursor.referenceNumber],
    });
  }
  // The inner query reads only the covering index; table rows are read for one page alone.
  const rows = await database.selectRows<ClientSummaryColumns>(
    `SELECT clients.id, referenceNumber, firstName, lastName, phone, lastVisitAt,
       (SELECT count(*) FROM shortlist_items WHERE clientId = clients.id) AS shortlistCount,
       (SELECT count(*) FROM client_photos WHERE clientId = clients.id) AS photoCount,
       filePath, widthPx, heightPx, json_extract(faceAnchors, '$.pupils') AS pupils
     FROM (
       SELECT referenceNumber FROM clients INDEXED BY clients_by_last_visit
       WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
       ORDER BY lastVisitAt DESC, referenceNumber DESC LIMIT ${CLIENT_PAGE_SIZE}
     )
     JOIN clients USING (referenceNumber)
     LEFT JOIN client_photos ON clientId = clients.id AND angle = 'front'
     ORDER BY lastVisitAt DESC, referenceNumber DESC`,
    conditions.flatMap(({ parameters }) => parameters),
  );
  return rows.map(toSummary);
}
