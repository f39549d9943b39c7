import fc from 'fast-check';
import { generateCatalog } from '../../../benchmarks/support/generateCatalog';
import { createQuery, openCatalogDatabase } from '../../../dev/testing/catalogDatabase';
import { createMemoryCatalog, searchInMemory } from '../../../dev/testing/searchInMemory';
import type { Database } from '../../database/Database';
import { saveSupplierChoices } from '../suppliers/supplierRepository';
import { type CatalogFilter, OPEN_RANGE, OPTION_FIELDS } from './catalogFilter';
import { toMajorUnits } from './catalogFrame';
import { getCatalogPage, getVisibleFrame, setStockFlag } from './catalogRepository';
import { ATTRIBUTE_VALUES, COLOUR_FAMILIES } from './frameAttributes';
import { createDeferredIndexes } from './frameIndexes';
import { findMatchedVariant } from './matchedVariant';
import { getOptionCounts } from './optionCounts';

const SEED = 20;
const PAGE_SIZE = 30;

// Enough frames for both the single-pass and the two-pass query plan.
const generated = generateCatalog({ frameCount: 2400, supplierCount: 12, seed: SEED });
const supplierIds = generated.suppliers.map(({ id }) => id);
// The last supplier has not synced, and the one before it is inactive.
const suppliers = generated.suppliers
  .slice(0, -1)
  .map((supplier, index) => ({ ...supplier, active: index !== 10 }));
const frames = generated.frames.map((frame, index) =>
  index % 9 === 0
    ? {
        ...frame,
        variants: [...frame.variants, { ...frame.variants[1], id: `${index}`, priceMinor: null }],
      }
    : frame,
);
const stockFrameIds = frames.filter((_, index) => index % 3 === 0).map(({ id }) => id);
const prices = frames.slice(0, 200).map(frame => toMajorUnits(frame.variants[1].priceMinor, frame));

function biasToDefault<Value>(arbitrary: fc.Arbitrary<Value>, defaultValue: Value) {
  return fc.oneof({ arbitrary: fc.constant(defaultValue), weight: 4 }, { arbitrary, weight: 1 });
}

function selectionOf<Value>(values: readonly Value[]) {
  return biasToDefault<Value[]>(fc.subarray([...values]), []);
}

function rangeOf(bound: fc.Arbitrary<number | null>) {
  const range = fc
    .tuple(fc.option(bound, { freq: 3 }), fc.option(bound, { freq: 3 }))
    .map(([a, b]) => (a !== null && b !== null && a > b ? { min: b, max: a } : { min: a, max: b }));
  return biasToDefault(range, OPEN_RANGE);
}

const filterArbitrary: fc.Arbitrary<CatalogFilter> = fc.record({
  supplierId: selectionOf(supplierIds),
  type: selectionOf(ATTRIBUTE_VALUES.type),
  gender: selectionOf(ATTRIBUTE_VALUES.gender),
  shape: selectionOf(ATTRIBUTE_VALUES.shape),
  material: selectionOf(ATTRIBUTE_VALUES.material),
  rimType: selectionOf(ATTRIBUTE_VALUES.rimType),
  colourFamily: fc.oneof(fc.constant([]), fc.subarray([...COLOUR_FAMILIES])),
  lensWidthMm: rangeOf(fc.integer({ min: 42, max: 62 })),
  bridgeMm: rangeOf(fc.integer({ min: 14, max: 23 })),
  templeMm: rangeOf(fc.integer({ min: 125, max: 150 })),
  price: rangeOf(fc.constantFrom(...prices)),
  isInStore: biasToDefault(fc.constant(true), false),
});

const queryArbitrary = fc
  .tuple(
    filterArbitrary,
    biasToDefault(fc.constantFrom('a', 'ma', '10 e', suppliers[0].name, suppliers[10].name), ''),
    fc.constantFrom({ order: 'name' }, { order: 'price' }, { order: 'bestFit', pdMm: 68.5 }),
  )
  .map(([filter, searchText, sort]) => createQuery(filter, searchText, sort));

const disabledIdsArbitrary = fc.subarray(supplierIds, { maxLength: 4 });

const allEnabled = createMemoryCatalog(suppliers, frames, [], stockFrameIds);
let database: Database;

/** Disables `disabledIds` in the database, and returns the equivalent in-memory catalog. */
async function disableSuppliers(disabledIds: string[]) {
  const choices = Object.fromEntries(supplierIds.map(id => [id, !disabledIds.includes(id)]));
  await saveSupplierChoices(database, choices);
  const visibleIds = [...allEnabled.visibleSupplierIds].filter(id => choices[id]);
  return { ...allEnabled, visibleSupplierIds: new Set(visibleIds) };
}

beforeAll(async () => {
  database = await openCatalogDatabase(suppliers, frames);
  await createDeferredIndexes(database);
  for (const frameId of stockFrameIds) {
    await setStockFlag(database, frameId, true);
  }
});

test('any page has the total, members and order of a plain predicate and sort', async () => {
  const offsetArbitrary = fc.constantFrom(0, 0, PAGE_SIZE);
  await fc.assert(
    fc.asyncProperty(
      queryArbitrary,
      disabledIdsArbitrary,
      offsetArbitrary,
      async (query, disabledIds, offset) => {
        const expected = searchInMemory(await disableSuppliers(disabledIds), query);

        const page = await getCatalogPage(database, { query, offset, limit: PAGE_SIZE });

        const expectedIds = new Set(expected.map(({ frame }) => frame.id));
        expect(page.total).toBe(expected.length);
        expect(page.frames.filter(({ id }) => !expectedIds.has(id))).toEqual([]);
        expect(page.frames.map(frame => frame.modelName)).toEqual(
          expected.slice(offset, offset + PAGE_SIZE).map(({ frame }) => frame.modelName),
        );
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
});

test('a page is the same before the deferred indexes are built', async () => {
  const firstSyncDatabase = await openCatalogDatabase(suppliers, frames);
  for (const frameId of stockFrameIds) {
    await setStockFlag(firstSyncDatabase, frameId, true);
  }
  await disableSuppliers([]);
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      const request = { query, offset: 0, limit: PAGE_SIZE };

      const page = await getCatalogPage(firstSyncDatabase, request);

      expect(page).toEqual(await getCatalogPage(database, request));
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('consecutive pages hold every match exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async query => {
      const expected = searchInMemory(await disableSuppliers([]), query);

      const frameIds: string[] = [];
      for (let offset = 0; offset < expected.length; offset += 250) {
        const page = await getCatalogPage(database, { query, offset, limit: 250 });
        frameIds.push(...page.frames.map(({ id }) => id));
      }

      expect(frameIds.sort()).toEqual(expected.map(({ frame }) => frame.id).sort());
    }),
    { seed: SEED, numRuns: 15 },
  );
});

test("an option's count is the total that selecting it alone would give", async () => {
  const optionValues = {
    ...ATTRIBUTE_VALUES,
    supplierId: supplierIds,
    colourFamily: COLOUR_FAMILIES,
  };
  await fc.assert(
    fc.asyncProperty(queryArbitrary, disabledIdsArbitrary, async (query, disabledIds) => {
      const catalog = await disableSuppliers(disabledIds);
      const countWith = (changes: Partial<CatalogFilter>) =>
        searchInMemory(catalog, createQuery({ ...query.filter, ...changes }, query.searchText))
          .length;

      const counts = await getOptionCounts(database, query);

      expect(counts.isInStore).toBe(countWith({ isInStore: true }));
      for (const field of OPTION_FIELDS) {
        expect(optionValues[field].map(value => counts[field][value] ?? 0)).toEqual(
          optionValues[field].map(value => countWith({ [field]: [value] })),
        );
      }
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('the price sort follows the prices that the cards show', async () => {
  await fc.assert(
    fc.asyncProperty(filterArbitrary, async filter => {
      const query = createQuery(filter, '', { order: 'price' });
      const expected = searchInMemory(await disableSuppliers([]), query).slice(0, PAGE_SIZE);

      const page = await getCatalogPage(database, { query, offset: 0, limit: PAGE_SIZE });

      const shownPrices = page.frames.map(frame =>
        toMajorUnits((findMatchedVariant(frame, filter) ?? frame).priceMinor, frame),
      );
      expect(shownPrices.map(price => price ?? Infinity)).toEqual(
        expected.map(({ price }) => price),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a frame opens by id only while its supplier is known, active and enabled', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...frames),
      disabledIdsArbitrary,
      async (frame, disabledIds) => {
        const { visibleSupplierIds } = await disableSuppliers(disabledIds);

        const result = await getVisibleFrame(database, frame.id);

        expect(result !== null).toBe(visibleSupplierIds.has(frame.supplierId));
      },
    ),
    { seed: SEED },
  );
});
