import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { createQuery, openCatalogDatabase } from '../../../dev/testing/catalogDatabase';
import type { Database } from '../../database/Database';
import { saveSupplierChoices } from '../suppliers/supplierRepository';
import type { CatalogQuery } from './catalogFilter';
import {
  getCatalogPage,
  getCurrencyExponent,
  getVisibleFrame,
  listCurrencies,
  setStockFlag,
} from './catalogRepository';
import { deleteStaleRows, markRowsStale, removeFrames, upsertFrames } from './catalogWriter';
import { countOtherCurrencyFrames } from './optionCounts';
import { getUnavailableReasonSql } from './visibility';

async function listFrameIds(database: Database, query: CatalogQuery): Promise<string[]> {
  const { frames } = await getCatalogPage(database, { query, offset: 0, limit: 100 });
  return frames.map(frame => frame.id);
}

describe('search', () => {
  const frames = [
    buildFrame({ id: 'eloise', modelName: 'Éloïse', code: 'MC-336' }),
    buildFrame({ id: 'percent', modelName: '100% Pure', code: 'P_1' }),
  ];

  test.each([
    ['accents and letter case are ignored', 'ELOISE', ['eloise']],
    ['a code is found without its separator', 'mc336', ['eloise']],
    ['words match in any order, across model and supplier', 'finch elo', ['eloise']],
    ['a percent sign is text', '%', ['percent']],
    ['an underscore is text', '_', ['percent']],
    ['SQL is text', "'; DROP TABLE frames; --", []],
  ])('%s', async (_, searchText, expectedIds) => {
    const database = await openCatalogDatabase([buildSupplier()], frames);

    const frameIds = await listFrameIds(database, createQuery({}, searchText));

    expect(frameIds).toEqual(expectedIds);
  });
});

describe('prices', () => {
  const frames = [
    buildFrame({ id: 'euro', priceMinor: 5000, currency: 'EUR' }),
    buildFrame({ id: 'on-request', priceMinor: null }),
    buildFrame({ id: 'dear', priceMinor: 30000, currency: 'USD' }),
    buildFrame({
      id: 'varying',
      priceMinor: 10000,
      currency: 'USD',
      variants: [{ colourFamily: 'black' }, { colourFamily: 'red', priceMinor: 25000 }],
    }),
  ];

  test('colour and price must match the same variant', async () => {
    const database = await openCatalogDatabase([buildSupplier()], frames);
    const query = createQuery({ colourFamily: ['red'], price: { min: null, max: 150 } });

    expect(await listFrameIds(database, query)).toEqual([]);
  });

  test('the price sort lists the store currency first and frames without a price last', async () => {
    const database = await openCatalogDatabase([buildSupplier()], frames);

    const frameIds = await listFrameIds(database, createQuery({}, '', { order: 'price' }));

    expect(frameIds).toEqual(['varying', 'dear', 'euro', 'on-request']);
  });

  test('a price range counts the frames it leaves out for their currency', async () => {
    const database = await openCatalogDatabase([buildSupplier()], frames);

    const count = await countOtherCurrencyFrames(
      database,
      createQuery({ price: { min: 0, max: null } }),
    );

    expect(count).toBe(1);
  });

  test('the exponent of a currency comes from its frames', async () => {
    const frame = buildFrame({ currency: 'HUF', currencyExponent: 2 });
    const database = await openCatalogDatabase([buildSupplier()], [frame]);

    expect(await getCurrencyExponent(database, 'HUF')).toBe(2);
  });
});

describe('visibility', () => {
  test('a frame is hidden until its supplier has synced', async () => {
    const database = await openCatalogDatabase([], [buildFrame()]);

    expect(await getVisibleFrame(database, 'frame-1')).toBeNull();
  });

  test('a disabled supplier contributes no currency', async () => {
    const database = await openCatalogDatabase([buildSupplier()], [buildFrame()]);

    await saveSupplierChoices(database, { 'supplier-1': false });

    expect(await listCurrencies(database)).toEqual([]);
  });

  test.each([
    { active: true, isEnabled: true, isListed: true, reason: null },
    { active: true, isEnabled: false, isListed: true, reason: 'supplierDisabled' },
    { active: false, isEnabled: false, isListed: true, reason: 'supplierInactive' },
    { active: true, isEnabled: true, isListed: false, reason: 'discontinued' },
  ])('the unavailable reason is $reason', async ({ active, isEnabled, isListed, reason }) => {
    const frames = isListed ? [buildFrame()] : [];
    const database = await openCatalogDatabase([buildSupplier({ active })], frames);
    await saveSupplierChoices(database, { 'supplier-1': isEnabled });

    const row = await database.selectRow(
      `SELECT ${getUnavailableReasonSql('item.frameId', 'item.supplierId')} AS reason
       FROM (SELECT 'frame-1' AS frameId, 'supplier-1' AS supplierId) AS item`,
    );

    expect(row).toEqual({ reason });
  });
});

describe('writing', () => {
  test('a stored frame reads back as the server sent it', async () => {
    const frame = buildFrame({
      imageUrls: ['/files/a.jpg'],
      variants: [{}, { colourName: 'Rosé' }],
    });
    const database = await openCatalogDatabase([buildSupplier()], [frame]);

    expect(await getVisibleFrame(database, frame.id)).toEqual({
      ...frame,
      supplierName: 'Alder & Finch',
      isInStore: false,
    });
  });

  test('an update changes which filters a frame matches', async () => {
    const database = await openCatalogDatabase([buildSupplier()], [buildFrame()]);

    await upsertFrames(database, [buildFrame({ type: 'sunglasses' })]);

    expect(await listFrameIds(database, createQuery({ type: ['sunglasses'] }))).toEqual([
      'frame-1',
    ]);
  });

  test('a stock flag survives the removal and return of its frame', async () => {
    const database = await openCatalogDatabase([buildSupplier()], [buildFrame()]);
    await setStockFlag(database, 'frame-1', true);

    await removeFrames(database, ['frame-1']);
    await upsertFrames(database, [buildFrame()]);

    expect(await getVisibleFrame(database, 'frame-1')).toMatchObject({ isInStore: true });
  });

  test('deleting stale rows keeps the frames that were sent again', async () => {
    const frames = [buildFrame({ id: 'kept' }), buildFrame({ id: 'stale' })];
    const database = await openCatalogDatabase([buildSupplier()], frames);

    await markRowsStale(database, 'frames');
    await upsertFrames(database, [frames[0]]);
    await deleteStaleRows(database, 'frames');

    expect(await listFrameIds(database, createQuery({}))).toEqual(['kept']);
  });
});
