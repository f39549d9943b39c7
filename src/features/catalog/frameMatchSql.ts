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
import { getVisibilitySql } from './visibility';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** The order of the `frames_by_name` index. It is total, so pages never overlap. */
const NAME_ORDER = `searchText, lensWidthMm, bridgeMm, templeMm, colourMask, lowestPrice, currency,
  attributeCode, supplierId, variantPrices, frames.rowid`;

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
  const variantCondition = joinConditions([
    ...getColourConditions('(value ->> 0)', filter),
    ...getRangeConditions('value ->> 1', filter.price),
  ]);
  if (!variantCondition.sql) {
    return createFragment('lowestPrice');
  }
  return createFragment(
    `iif(variantPrices IS NULL, lowestPrice,
      (SELECT min(value ->> 1) FROM json_each(variantPrices) WHERE ${variantCondition.sql}))`,
    ...variantCondition.parameters,
  );
}

/** The colour mask of the variants that pass the price condition. */
export function getMatchedColourMask({ price }: CatalogFilter): SqlFragment {
  const { sql, parameters } = joinConditions(getRangeConditions('value ->> 1', price));
  if (!sql) {
    return createFragment('colourMask');
  }
  return createFragment(
    `iif(variantPrices IS NULL, colourMask,
      (SELECT sum(DISTINCT value ->> 0) FROM json_each(variantPrices) WHERE ${sql}))`,
    ...parameters,
  );
}

function getPriceConditions({ filter, storeCurrency }: CatalogCriteria): SqlFragment[] {
  if (!isRangeBounded(filter.price)) {
    return [];
  }
  const matchedPrice = getMatchedPrice(filter);
  const { min, max } = filter.price;
  return [
    // No variant costs less than lowestPrice, so this rejects most frames without reading JSON.
    ...getRangeConditions('lowestPrice', { min: null, max }),
    createFragment(
      `${matchedPrice.sql} BETWEEN ? AND ?`,
      ...matchedPrice.parameters,
      min ?? 0,
      max ?? Number.MAX_SAFE_INTEGER,
    ),
    createFragment('currency = ?', storeCurrency),
  ];
}

function getSearchCondition(term: string): SqlFragment {
  return createFragment(
    `(instr(searchText, ?) OR supplierId IN (SELECT id FROM suppliers WHERE instr(searchName, ?)))`,
    term,
    term,
  );
}

function hasAttributeSelection(filter: CatalogFilter): boolean {
  return ATTRIBUTE_FIELDS.some(field => filter[field].length > 0);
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
            'frames.rowid IN (SELECT rowid FROM frames WHERE id IN (SELECT frameId FROM stock_flags))',
          ),
        ]
      : []),
    ...getPriceConditions(criteria),
    ...splitSearchTerms(searchText).map(getSearchCondition),
    createFragment(getVisibilitySql('supplierId')),
  ]);
}

/** Returns the FROM clause that reads the fewest rows for `filter`. */
export function getMatchSource(filter: CatalogFilter): string {
  if (filter.isInStore) {
    return 'frames NOT INDEXED';
  }
  return hasAttributeSelection(filter) && filter.supplierId.length === 0
    ? 'frames INDEXED BY frames_by_attributes'
    : 'frames INDEXED BY frames_by_supplier';
}

/** Returns the ORDER BY terms. Prices in different currencies are never compared. */
export function getMatchOrder({ sort, filter, storeCurrency }: CatalogQuery): SqlFragment {
  switch (sort.order) {
    case 'name':
      return createFragment(NAME_ORDER);
    case 'bestFit':
      return createFragment(`abs(lensWidthMm + bridgeMm - ?), ${NAME_ORDER}`, sort.pdMm);
    case 'price': {
      const price = getMatchedPrice(filter);
      return createFragment(
        `CASE WHEN ${price.sql} IS NULL THEN NULL WHEN currency = ? THEN '' ELSE currency END
           NULLS LAST, ${price.sql}, ${NAME_ORDER}`,
        ...price.parameters,
        storeCurrency,
        ...price.parameters,
      );
    }
  }
}
