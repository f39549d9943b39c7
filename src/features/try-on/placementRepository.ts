import type { SqlExecutor } from '../../database/Database';
import type { Placement } from './placement';

export interface StoredPlacement extends Placement {
  clientPhotoId: string;
  frameId: string;
}

/** Returns the placements on both photos of a client. */
export function getPlacements(executor: SqlExecutor, clientId: string): Promise<StoredPlacement[]> {
  return executor.selectRows<StoredPlacement>(
    `SELECT clientPhotoId, frameId, offsetX, offsetY, scale, tiltDeg
     FROM try_on_placements
     WHERE clientPhotoId IN (SELECT id FROM client_photos WHERE clientId = ?)`,
    [clientId],
  );
}

export function savePlacement(
  executor: SqlExecutor,
  { clientPhotoId, frameId, offsetX, offsetY, scale, tiltDeg }: StoredPlacement,
): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO try_on_placements
       (clientPhotoId, frameId, offsetX, offsetY, scale, tiltDeg)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [clientPhotoId, frameId, offsetX, offsetY, scale, tiltDeg],
  );
}
