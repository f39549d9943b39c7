import {
  addTestClient,
  addTestPhotos,
  buildAddition,
  buildSnapshot,
} from '../../../dev/testing/clientFixtures';
import { createNodeServices } from '../../../dev/stand-ins/createNodeServices';
import { createTestAccount, type NodeAccount } from '../../../dev/testing/createTestAccount';
import { recoverClientFiles } from '../clients/clientFiles';
import { saveSnapshot } from '../shortlist/shortlistRepository';
import type { FaceAnchors } from './clientPhoto';
import { deletePhotos, getClientPhotos, updateFaceAnchors } from './photoRepository';

const ANCHORS: FaceAnchors = {
  pupils: [
    [460, 677],
    [739, 677],
  ],
  noseBridge: [600, 650],
  earTop: null,
  landmarks: null,
};

async function createPhotographedClient(services = createNodeServices()) {
  const account = await createTestAccount(services);
  const clientId = await addTestClient(account);
  await addTestPhotos(account, clientId);
  await account.database.execute(
    "INSERT INTO try_on_placements SELECT id, 'frame', 1, 2, 1, 0 FROM client_photos",
  );
  return { account, clientId, photos: await getClientPhotos(account.database, clientId) };
}

function listStoredFiles({ services, directory }: NodeAccount) {
  return services.controls.disk.listFiles(`${directory}/photos`).sort();
}

async function listPlacementPhotoIds({ database }: NodeAccount) {
  const rows = await database.selectRows<{ id: string }>(
    'SELECT clientPhotoId AS id FROM try_on_placements',
  );
  return rows.map(row => row.id);
}

test('a retake replaces only its own photo, file and placements', async () => {
  const { account, clientId, photos } = await createPhotographedClient();

  await addTestPhotos(account, clientId, ['front']);

  const { front, side } = await getClientPhotos(account.database, clientId);
  expect(front?.id).not.toBe(photos.front?.id);
  expect(side).toEqual(photos.side);
  expect(listStoredFiles(account)).toEqual([front?.filePath, side?.filePath].sort());
  expect(await listPlacementPhotoIds(account)).toEqual([side?.id]);
});

test('saving a photo records a visit', async () => {
  const { account, clientId } = await createPhotographedClient();
  await account.database.execute("UPDATE clients SET lastVisitAt = '2001-01-01T00:00:00.000Z'");

  await addTestPhotos(account, clientId, ['side']);

  const client = await account.database.selectRow('SELECT lastVisitAt FROM clients');
  expect(client).not.toEqual({ lastVisitAt: '2001-01-01T00:00:00.000Z' });
});

test('new anchors drop the placements of that photo only', async () => {
  const { account, clientId, photos } = await createPhotographedClient();

  await updateFaceAnchors(account, photos.front!.id, ANCHORS);

  expect((await getClientPhotos(account.database, clientId)).front?.faceAnchors).toEqual(ANCHORS);
  expect(await listPlacementPhotoIds(account)).toEqual([photos.side?.id]);
});

test('deleting the photos removes every file and keeps the shortlist item', async () => {
  const { account, clientId } = await createPhotographedClient();
  await saveSnapshot(account, buildSnapshot(account, buildAddition(clientId)));

  await deletePhotos(account, clientId);

  expect(await getClientPhotos(account.database, clientId)).toEqual({ front: null, side: null });
  expect(listStoredFiles(account)).toEqual([]);
  expect(
    await account.database.selectRows('SELECT snapshotPath, snapshotDetails FROM shortlist_items'),
  ).toEqual([{ snapshotPath: null, snapshotDetails: null }]);
});

describe.each([
  ['one write fails', (writeIndex: number, faultIndex: number) => writeIndex === faultIndex],
  ['the app is killed', (writeIndex: number, faultIndex: number) => writeIndex >= faultIndex],
])('when %s during a retake of both photos', (_description, isFaulty) => {
  /** Retakes with a fault at write `faultIndex`, counting SQL and file writes, then restarts. */
  async function retakeWithFault(faultIndex: number) {
    const services = createNodeServices();
    let writeCount = 0;
    let isArmed = false;
    function injectFault<Parameters extends unknown[]>(
      write: (...parameters: Parameters) => Promise<void>,
    ) {
      return async (...parameters: Parameters) => {
        if (isArmed && isFaulty(writeCount++, faultIndex)) {
          throw new Error(`Injected fault at write ${faultIndex}`);
        }
        await write(...parameters);
      };
    }
    const { files, sqlite } = services;
    const { openConnection } = sqlite;
    files.copyFromUri = injectFault(files.copyFromUri);
    files.remove = injectFault(files.remove);
    sqlite.openConnection = async path => {
      const connection = await openConnection(path);
      connection.execute = injectFault(connection.execute);
      connection.executeScript = injectFault(connection.executeScript);
      return connection;
    };
    const { account, clientId, photos } = await createPhotographedClient(services);

    isArmed = true;
    const [{ status }] = await Promise.allSettled([addTestPhotos(account, clientId)]);
    isArmed = false;
    await services.controls.killProcess();
    const restarted = await createTestAccount(services);
    await recoverClientFiles(restarted);

    const current = await getClientPhotos(restarted.database, clientId);
    return {
      status,
      writeCount,
      previous: photos,
      current,
      storedFiles: listStoredFiles(restarted),
    };
  }

  test('each step leaves the old pair or the new pair, and no other file', async () => {
    const { writeCount } = await retakeWithFault(Infinity);
    const statuses = new Set();

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      const { status, previous, current, storedFiles } = await retakeWithFault(faultIndex);

      const isKept = status === 'rejected';
      expect(current.front?.id === previous.front?.id).toBe(isKept);
      expect(current.side?.id === previous.side?.id).toBe(isKept);
      expect(storedFiles).toEqual([current.front?.filePath, current.side?.filePath].sort());
      statuses.add(status);
    }
    expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
  });
});
