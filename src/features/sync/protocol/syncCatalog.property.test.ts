import fc from 'fast-check';
import { buildFrame, buildSupplier } from '../../../../dev/fake-server/catalogFixtures';
import {
  closeSyncFixtures,
  listVisibleFrames,
  openSyncFixture,
  shortlistFrame,
  type SyncFixture,
} from '../../../../dev/testing/openSyncFixture';
import { getVisibleFrame, setStockFlag } from '../../catalog/catalogRepository';
import { listSuppliers, saveSupplierChoices } from '../../suppliers/supplierRepository';
import { syncCatalog } from './syncCatalog';

const SUPPLIER_IDS = ['s0', 's1', 's2'];
const FRAME_IDS = ['f0', 'f1', 'f2', 'f3', 'f4', 'f5', 'f6', 'f7'];
const STORE_TABLES = ['supplier_settings', 'stock_flags', 'shortlist_items'];

const supplierIdArbitrary = fc.constantFrom(...SUPPLIER_IDS);
const frameArbitrary = fc
  .record({
    id: fc.constantFrom(...FRAME_IDS),
    supplierId: supplierIdArbitrary,
    priceMinor: fc.nat(50_000),
  })
  .map(overrides => buildFrame(overrides));
const contentArbitrary = fc.record({
  suppliers: fc.array(
    fc
      .record({ id: supplierIdArbitrary, active: fc.constantFrom(true, true, false) })
      .map(overrides => buildSupplier(overrides)),
    { maxLength: 5 },
  ),
  frames: fc.array(frameArbitrary),
});
const serverEditArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom('put', 'put', 'reset'), content: contentArbitrary }),
  fc.record({ kind: fc.constant('remove' as const), frameIds: fc.subarray(FRAME_IDS) }),
);
const syncArbitrary = fc.record({
  kind: fc.constant('sync' as const),
  fault: fc.constantFrom(null, 'serverError', 'truncatedBody', 'loginPage', 'connectionReset'),
  skipCount: fc.nat(4),
  /** Committed on the server between two pages. */
  concurrentEdit: fc.option(serverEditArbitrary, { freq: 2 }),
});
const stepArbitrary = fc.oneof(
  serverEditArbitrary,
  { arbitrary: syncArbitrary, weight: 2 },
  fc.record({
    kind: fc.constant('toggle' as const),
    supplierId: supplierIdArbitrary,
    isEnabled: fc.boolean(),
  }),
  fc.record({ kind: fc.constant('shortlist' as const), frame: frameArbitrary }),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Choices = Record<string, boolean>;

function editServer({ server }: SyncFixture, edit: ValueOf<typeof serverEditArbitrary>) {
  if (edit.kind === 'remove') {
    server.catalog.removeFrames(edit.frameIds);
  } else {
    server.catalog[edit.kind](edit.content);
  }
}

function readStoreTables({ account }: SyncFixture) {
  return Promise.all(
    STORE_TABLES.map(table => account.database.selectRows(`SELECT * FROM ${table}`)),
  );
}

async function runSyncStep(fixture: SyncFixture, step: ValueOf<typeof syncArbitrary>) {
  const storeTables = await readStoreTables(fixture);
  const edits = step.concurrentEdit ? [step.concurrentEdit] : [];
  fixture.server.setFault(step.fault, { skipCount: step.skipCount });

  await syncCatalog(fixture.account, {
    onFramesChanged: () => edits.splice(0).forEach(edit => editServer(fixture, edit)),
  }).catch(error => expect([step.fault, error.reason]).toEqual([expect.any(String), 'offline']));

  expect(await readStoreTables(fixture)).toEqual(storeTables);
}

async function runStep(
  fixture: SyncFixture,
  choices: Choices,
  step: ValueOf<typeof stepArbitrary>,
) {
  const { account } = fixture;
  if (step.kind === 'sync') {
    await runSyncStep(fixture, step);
  } else if (step.kind === 'toggle') {
    choices[step.supplierId] = step.isEnabled;
    await saveSupplierChoices(account.database, { [step.supplierId]: step.isEnabled });
  } else if (step.kind === 'shortlist') {
    await shortlistFrame(account, step.frame);
    await setStockFlag(account.database, step.frame.id, true);
  } else {
    editServer(fixture, step);
  }
}

async function expectOnlyVisibleFrames({ account }: SyncFixture, choices: Choices) {
  const visibleSupplierIds = (await listSuppliers(account.database))
    .filter(supplier => supplier.isActive && choices[supplier.id] !== false)
    .map(supplier => supplier.id);
  const storedFrames = await account.database.selectRows<{ id: string; supplierId: string }>(
    'SELECT id, supplierId FROM frames ORDER BY id',
  );
  const expectedFrames = storedFrames.filter(frame =>
    visibleSupplierIds.includes(frame.supplierId),
  );
  const details = await Promise.all(FRAME_IDS.map(id => getVisibleFrame(account.database, id)));

  expect(await listVisibleFrames(account)).toMatchObject(expectedFrames);
  expect(details.filter(Boolean)).toMatchObject(expectedFrames);
}

async function expectTabletEqualsServer({ account, server }: SyncFixture) {
  const compareIds = (first: { id: string }, second: { id: string }) =>
    first.id.localeCompare(second.id);
  const readTable = (table: string) =>
    account.database.selectRows(`SELECT * FROM ${table} ORDER BY id`);

  expect(await readTable('suppliers')).toMatchObject(
    server.catalog
      .listSuppliers()
      .sort(compareIds)
      .map(supplier => ({ ...supplier, active: Number(supplier.active) })),
  );
  expect(await readTable('frames')).toMatchObject(
    server.catalog
      .listFrames()
      .sort(compareIds)
      .map(frame => ({ ...frame, imageUrls: '[]', variants: JSON.stringify(frame.variants) })),
  );
}

test('any history ends equal to the server, keeps the store’s data and shows no hidden frame', async () => {
  const property = fc
    .asyncProperty(
      contentArbitrary,
      fc.array(stepArbitrary, { minLength: 8, maxLength: 20 }),
      async (content, steps) => {
        const fixture = await openSyncFixture(content);
        fixture.server.catalog.pageSize = 2;
        const choices: Choices = {};

        for (const step of steps) {
          await runStep(fixture, choices, step);
          await expectOnlyVisibleFrames(fixture, choices);
        }
        await runSyncStep(fixture, {
          kind: 'sync',
          fault: null,
          skipCount: 0,
          concurrentEdit: null,
        });

        await expectTabletEqualsServer(fixture);
        await expectOnlyVisibleFrames(fixture, choices);
      },
    )
    .afterEach(closeSyncFixtures);

  await fc.assert(property, { seed: 20260101, numRuns: 40 });
}, 90_000);
