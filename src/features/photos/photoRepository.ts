import type { SqlExecutor } from '../../database/Database';
import type { ImageFile } from '../../platform/media';
import type { Account } from '../../store/Account';
import { removeUnreferencedFiles, saveClientFiles } from '../clients/clientFiles';
import { recordVisit } from '../clients/clientRepository';
import { clearSnapshots } from '../shortlist/shortlistRepository';
import type { ClientPhoto, ClientPhotos, FaceAnchors, PhotoAngle } from './clientPhoto';

type PhotoRow = Omit<ClientPhoto, 'faceAnchors'> & { faceAnchors: string | null };

/** An encoded temporary file that is ready to be stored. */
export interface NewPhoto extends ImageFile {
  angle: PhotoAngle;
  faceAnchors: FaceAnchors | null;
}

export async function getClientPhotos(
  executor: SqlExecutor,
  clientId: string,
): Promise<ClientPhotos> {
  const rows = await executor.selectRows<PhotoRow>(
    'SELECT * FROM client_photos WHERE clientId = ?',
    [clientId],
  );
  const photos: ClientPhotos = { front: null, side: null };
  for (const row of rows) {
    photos[row.angle] = {
      ...row,
      faceAnchors: row.faceAnchors === null ? null : (JSON.parse(row.faceAnchors) as FaceAnchors),
    };
  }
  return photos;
}

/** Stores all of `photos` or none. Each replaces the photo of its angle and drops its placements. */
export async function savePhotos(
  account: Account,
  clientId: string,
  photos: NewPhoto[],
): Promise<void> {
  const sourceUris = photos.map(photo => photo.uri);
  await saveClientFiles(account, sourceUris, async (transaction, paths) => {
    for (const [index, photo] of photos.entries()) {
      await transaction.execute('DELETE FROM client_photos WHERE clientId = ? AND angle = ?', [
        clientId,
        photo.angle,
      ]);
      await transaction.execute(
        `INSERT INTO client_photos
           (id, clientId, angle, filePath, widthPx, heightPx, capturedAt, faceAnchors)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          account.services.crypto.createUuid(),
          clientId,
          photo.angle,
          paths[index],
          photo.widthPx,
          photo.heightPx,
          new Date().toISOString(),
          photo.faceAnchors && JSON.stringify(photo.faceAnchors),
        ],
      );
    }
    await recordVisit(transaction, clientId);
  });
}

/** Also drops the photo's placements, which are offsets from the old anchors. */
export async function updateFaceAnchors(
  { database }: Account,
  photoId: string,
  faceAnchors: FaceAnchors,
): Promise<void> {
  await database.runTransaction(async transaction => {
    await transaction.execute('UPDATE client_photos SET faceAnchors = ? WHERE id = ?', [
      JSON.stringify(faceAnchors),
      photoId,
    ]);
    await transaction.execute('DELETE FROM try_on_placements WHERE clientPhotoId = ?', [photoId]);
  });
}

/** Deletes the client's photos, placements and snapshots. Shortlisted frames stay. */
export async function deletePhotos(account: Account, clientId: string): Promise<void> {
  await account.database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM client_photos WHERE clientId = ?', [clientId]);
    await clearSnapshots(transaction, clientId);
  });
  await removeUnreferencedFiles(account);
}
