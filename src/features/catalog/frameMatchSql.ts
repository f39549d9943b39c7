import type { SqlExecutor } from '../../database/Database';
import { splitSearchTerms } from '../../database/searchText';
import type { SqlValue } from '../../platform/sqlite';
import {
  type CatalogCriteria,
  type CatalogFilter,
  type CatalogQuery,
  isRangeBounded,
  MEASUREMENT_FIELDS,
  type NumberRange,
} from './catalogFilter';
import { ATTRIBUTE_FIELDS, encodeColours, listAttributeCodes } from './frameAttributes';
import { type FrameIndex, getIndexedSource, NAME_INDEX_COLUMNS } from './frameIndexes';
import { getVisibilitySql } from './visibility';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Every sort reads only these. */
export const INDEXED_COLUMNS = `${NAME_INDEX_COLUMNS}, rowid`;

/** `rowid` makes this order total, so pages never overlap. */
const NAME_ORDER = INDEXED_COLUMNS;

/** The two parts of an entry of `json_each(variantPrices)`. */
const ENTRY_COLOUR_BIT = 'CAST(key AS INTEGER)';
const ENTRY_PRICE = 'value';

function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

function getListCondition(column: string, values: SqlValue[]): SqlFragment {
  return createFragment(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(values));
}

function getRangeConditions(column: string, { min, max }: NumberRange): SqlFragment[] {
  return [
    ...(min === null ? [] : [createFragment(`${column} >= ?`, min)]),
    ...(max === null ? [] : [createFragment(`${column} <= ?`, max)]),
  ];
}

function getColourConditions(column: string, { colourFamily }: CatalogFilter): SqlFragment[] {
  return colourFamily.length ? [createFragment(`${column} & ?`, encodeColours(colourFamily))] : [];
}

/** The lowest price among the variants that pass the colour and price conditions. */
function getMatchedPrice(filter: CatalogFilter): SqlFragment {
  const { min } = filter.price;
  const entryCondition = joinConditions([
    ...getColourConditions(ENTRY_COLOUR_BIT, filter),
    ...getRangeConditions(ENTRY_PRICE, { min, max: null }),
  ]);
  if (!entryCondition.sql) {
    return createFragment('lowestPrice');
  }
  // Reading the JSON is slow, so it is skipped wherever the cheapest variant must match.
  const cheapestMatches = filter.colourFamily.length
    ? createFragment('variantPrices IS NULL')
    : createFragment('variantPrices IS NULL OR lowestPrice >= ?', min);
  return createFragment(
    `iif(${cheapestMatches.sql}, lowestPrice,
      (SELECT min(${ENTRY_PRICE}) FROM json_each(variantPrices) WHERE ${entryCondition.sql}))`,
    ...cheapestMatches.parameters,
    ...entryCondition.parameters,
  );
}

/** The colour mask of the variants that pass the price condition, for a frame that passes it. */
export function getMatchedColourMask({ price }: CatalogFilter): SqlFragment {
  const { sql, parameters } = joinConditions(getRangeConditions(ENTRY_PRICE, price));
  if (!sql) {
    return createFragment('colourMask');
  }
  return createFragment(
    `iif(variantPrices IS NULL, colourMask,
      (SELECT sum(DISTINCT ${ENTRY_COLOUR_BIT}) FROM json_each(variantPrices) WHERE ${sql}))`,
    ...parameters,
  );
}

function getPriceConditions({ filter, storeCurrency }: CatalogCriteria): SqlFragment[] {
  if (!isRangeBounded(filter.price)) {
    return [];
  }
  const { min, max } = filter.price;
  const matchedPrice = getMatchedPrice(filter);
  return [
    ...getRangeConditions('highestPrice', { min, max: null }),
    ...getRangeConditions('lowestPrice', { min: null, max }),
    createFragment('currency = ?', storeCurrency),
    createFragment(
      `${matchedPrice.sql} <= ?`,
      ...matchedPrice.parameters,
      max ?? Number.MAX_SAFE_INTEGER,
    ),
  ];
}

function getSearchCondition(term: string): SqlFragment {
  const namedSuppliers = 'SELECT id FROM suppliers WHERE instr(searchName, ?)';
  // EXISTS runs once. It spares each frame the list lookup when no supplier name has the term.
  return createFragment(
    `(instr(searchText, ?) OR (EXISTS (${namedSuppliers}) AND +supplierId IN (${namedSuppliers})))`,
    term,
    term,
    term,
  );
}

function hasAttributeSelection(filter: CatalogFilter): boolean {
  return ATTRIBUTE_FIELDS.some(field => filter[field].length > 0);
}

/** Whether no index narrows `filter`, so that finding its matches reads every visible frame. */
export function needsFullScan(filter: CatalogFilter): boolean {
  return !filter.isInStore && filter.supplierId.length === 0 && !hasAttributeSelection(filter);
}

/** Returns the WHERE condition on `frames`. It always includes the visibility rule. */
export function getMatchCondition(criteria: CatalogCriteria): SqlFragment {
  const { filter, searchText } = criteria;
  return joinConditions([
    ...MEASUREMENT_FIELDS.flatMap(field => getRangeConditions(field, filter[field])),
    ...getColourConditions('colourMask', filter),
    ...(filter.supplierId.length ? [getListCondition('supplierId', filter.supplierId)] : []),
    ...(hasAttributeSelection(filter)
      ? [getListCondition('attributeCode', listAttributeCodes(filter))]
      : []),
    ...(filter.isInStore
      ? [
          createFragment(
            'rowid IN (SELECT rowid FROM frames WHERE id IN (SELECT frameId FROM stock_flags))',
          ),
        ]
      : []),
    ...getPriceConditions(criteria),
    ...splitSearchTerms(searchText).map(getSearchCondition),
    createFragment(getVisibilitySql('supplierId')),
  ]);
}

/**
 * Returns the FROM clause that reads the fewest rows for `filter`, or `scanIndex` if no index
 * narrows it. `frames_by_supplier` checks visibility once per supplier, which suits many matches.
 * `frames_by_attributes` checks it once per match but scans faster, which suits few.
 */
export async function getMatchSource(
  executor: SqlExecutor,
  filter: CatalogFilter,
  scanIndex: FrameIndex = 'frames_by_supplier',
): Promise<string> {
  if (filter.isInStore) {
    return 'frames NOT INDEXED';
  }
  const narrowingIndex =
    filter.supplierId.length > 0 ? 'frames_by_supplier' : 'frames_by_attributes';
  return getIndexedSource(executor, needsFullScan(filter) ? scanIndex : narrowingIndex);
}

/** Returns the ORDER BY terms. Prices sort within each currency, the store's first. */
export function getMatchOrder({ sort, filter, storeCurrency }: CatalogQuery): SqlFragment {
  switch (sort.order) {
    case 'name':
      return createFragment(NAME_ORDER);
    case 'bestFit':
      return createFragment(`abs(lensWidthMm + bridgeMm - ?), ${NAME_ORDER}`, sort.pdMm);
    case 'price': {
      const price = getMatchedPrice(filter);
      return createFragment(
        `iif(currency = ?, '', currency) NULLS LAST, ${price.sql} NULLS LAST, ${NAME_ORDER}`,
        storeCurrency,
        ...price.parameters,
      );
    }
  }
}
