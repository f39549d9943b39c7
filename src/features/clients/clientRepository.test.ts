import {
  addTestClient,
  addTestPhotos,
  buildAddition,
  buildClientDetails,
  buildSnapshot,
} from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import { createNodeServices } from '../../../dev/stand-ins/createNodeServices';
import { saveSnapshot } from '../shortlist/shortlistRepository';
import { recoverClientFiles } from './clientFiles';
import {
  countClients,
  deleteClient,
  findDuplicateClient,
  getClientRow,
  saveClient,
} from './clientRepository';

function listPhotoFiles({ services, directory }) {
  return services.controls.disk.listFiles(`${directory}/photos`);
}

test('the reference of a deleted client is not reused', async () => {
  const account = await createTestAccount();
  await deleteClient(account, await addTestClient(account));

  const clientId = await addTestClient(account);

  expect(await getClientRow(account.database, clientId)).toMatchObject({ referenceNumber: 2 });
});

test('an edit uses up no reference', async () => {
  const account = await createTestAccount();
  await saveClient(account, { id: await addTestClient(account), details: buildClientDetails() });

  const clientId = await addTestClient(account);

  expect(await getClientRow(account.database, clientId)).toMatchObject({ referenceNumber: 2 });
});

test.each([
  [{ firstName: 'JOSE', phone: '5550102' }, true],
  [{ firstName: 'José', phone: '5550103' }, false],
  [{ firstName: 'José', phone: null }, false],
])('%j duplicates José, 555 01-02: %p', async (overrides, isDuplicate) => {
  const account = await createTestAccount();
  await addTestClient(account, { firstName: 'José', phone: '555 01-02' });

  const draft = { id: null, details: buildClientDetails(overrides) };

  expect((await findDuplicateClient(account.database, draft)) !== null).toBe(isDuplicate);
});

test('a client is not a duplicate of itself', async () => {
  const account = await createTestAccount();
  const draft = { id: await addTestClient(account), details: buildClientDetails() };

  expect(await findDuplicateClient(account.database, draft)).toBeNull();
});

test('a file that cannot be removed does not keep the other files of a deleted client', async () => {
  const account = await createTestAccount();
  const clientId = await addTestClient(account);
  await addTestPhotos(account, clientId);
  jest.spyOn(account.services.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));

  await deleteClient(account, clientId);

  expect(listPhotoFiles(account)).toHaveLength(1);
});

test('recovery removes the file of an interrupted save while the disk is full', async () => {
  const account = await createTestAccount();
  const path = `${account.directory}/photos/interrupted.jpg`;
  await account.services.controls.disk.writeEntry(path, Uint8Array.of(0xff));
  await account.database.execute('INSERT INTO unreferenced_files VALUES (?, 1)', [path]);
  jest.spyOn(account.database, 'execute').mockRejectedValue(new Error('SQLITE_FULL'));

  await recoverClientFiles(account);

  expect(listPhotoFiles(account)).toEqual([]);
});

describe('an interrupted delete', () => {
  /** Makes every SQL statement and file removal after the first `stepCount` fail, as a kill does. */
  function failAfterSteps(account, stepCount) {
    let remainingCount = stepCount;
    const limitSteps =
      run =>
      (...parameters) =>
        remainingCount-- > 0 ? run(...parameters) : Promise.reject(new Error('killed'));
    const { database, services } = account;
    return {
      ...account,
      database: {
        ...database,
        execute: limitSteps(database.execute),
        selectRows: limitSteps(database.selectRows),
      },
      services: { ...services, files: { remove: limitSteps(services.files.remove) } },
    };
  }

  async function deleteAndRelaunch(stepCount) {
    const services = createNodeServices();
    const account = await createTestAccount(services);
    const clientId = await addTestClient(account);
    await addTestPhotos(account, clientId);
    await saveSnapshot(account, buildSnapshot(account, buildAddition(clientId)));
    await deleteClient(failAfterSteps(account, stepCount), clientId).catch(() => undefined);
    await services.controls.killProcess();
    const relaunchedAccount = await createTestAccount(services);
    await recoverClientFiles(relaunchedAccount);
    return relaunchedAccount;
  }

  test('before its first step keeps the client and all files', async () => {
    const account = await deleteAndRelaunch(0);

    expect(await countClients(account.database)).toBe(1);
    expect(listPhotoFiles(account)).toHaveLength(3);
  });

  test.each([1, 2, 3, 4, 5, 6, 7])('after step %i completes at the next launch', async step => {
    const account = await deleteAndRelaunch(step);

    expect(await countClients(account.database)).toBe(0);
    expect(listPhotoFiles(account)).toEqual([]);
  });
});
