import type { SqlExecutor } from '../../database/Database';
import {
  type CatalogCriteria,
  type CatalogFilter,
  EMPTY_FILTER,
  isOptionSelected,
  isRangeBounded,
  OPEN_RANGE,
  type OptionField,
} from './catalogFilter';
import { countMatches } from './catalogRepository';
import {
  ATTRIBUTE_FIELDS,
  type AttributeField,
  COLOUR_FAMILIES,
  decodeAttribute,
  encodeColours,
} from './frameAttributes';
import { getMatchCondition, getMatchedColourMask, getMatchSource } from './frameMatchSql';

/** A value that is absent has no matches. */
type CountsByValue = Partial<Record<string, number>>;

/** For each option, the number of matches if it were the only one selected in its field. */
export type OptionCounts = Record<OptionField, CountsByValue> & { isInStore: number };

function changeFilter(criteria: CatalogCriteria, changes: Partial<CatalogFilter>): CatalogCriteria {
  return { ...criteria, filter: { ...criteria.filter, ...changes } };
}

async function countGroups<Value>(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
  column: 'supplierId' | 'attributeCode',
): Promise<{ value: Value; count: number }[]> {
  const { sql, parameters } = getMatchCondition(criteria);
  // An index that starts with `column` yields the groups without sorting.
  const index = column === 'attributeCode' ? 'frames_by_attributes' : 'frames_by_supplier';
  const source = await getMatchSource(executor, criteria.filter, index);
  return executor.selectRows(
    `SELECT ${column} AS value, count(*) AS count FROM ${source} WHERE ${sql} GROUP BY ${column}`,
    parameters,
  );
}

async function countAttributes(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<Record<AttributeField, CountsByValue>> {
  const { filter } = criteria;
  const { type, gender, shape, material, rimType } = EMPTY_FILTER;
  const groups = await countGroups<number>(
    executor,
    changeFilter(criteria, { type, gender, shape, material, rimType }),
    'attributeCode',
  );
  const counts: Record<AttributeField, CountsByValue> = {
    type: {},
    gender: {},
    shape: {},
    material: {},
    rimType: {},
  };
  const selectedFields = ATTRIBUTE_FIELDS.filter(field => filter[field].length > 0);
  for (const { value: code, count } of groups) {
    const rejectingFields = selectedFields.filter(
      field => !isOptionSelected(filter, field, decodeAttribute(code, field)),
    );
    for (const field of ATTRIBUTE_FIELDS) {
      if (rejectingFields.every(rejectingField => rejectingField === field)) {
        const value = decodeAttribute(code, field);
        counts[field][value] = (counts[field][value] ?? 0) + count;
      }
    }
  }
  return counts;
}

async function countSuppliers(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<CountsByValue> {
  const anySupplier = changeFilter(criteria, { supplierId: [] });
  const groups = await countGroups<string>(executor, anySupplier, 'supplierId');
  return Object.fromEntries(groups.map(({ value, count }) => [value, count]));
}

async function countColours(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<CountsByValue> {
  const anyColour = changeFilter(criteria, { colourFamily: [] });
  const condition = getMatchCondition(anyColour);
  const mask = getMatchedColourMask(criteria.filter);
  const source = await getMatchSource(executor, anyColour.filter);
  const sums = COLOUR_FAMILIES.map(
    family => `count(*) FILTER (WHERE mask & ${encodeColours([family])}) AS ${family}`,
  );
  // OFFSET stops SQLite from flattening the subquery, which would compute `mask` once per colour.
  const [counts] = await executor.selectRows<CountsByValue>(
    `SELECT ${sums.join()} FROM (
       SELECT ${mask.sql} AS mask FROM ${source}
       WHERE ${condition.sql} LIMIT -1 OFFSET 0
     )`,
    [...mask.parameters, ...condition.parameters],
  );
  return counts;
}

export async function getOptionCounts(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<OptionCounts> {
  return {
    ...(await countAttributes(executor, criteria)),
    supplierId: await countSuppliers(executor, criteria),
    colourFamily: await countColours(executor, criteria),
    isInStore: await countMatches(executor, changeFilter(criteria, { isInStore: true })),
  };
}

/** Counts the frames that a price range leaves out because they are in another currency. */
export async function countOtherCurrencyFrames(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<number> {
  if (!isRangeBounded(criteria.filter.price)) {
    return 0;
  }
  const { sql, parameters } = getMatchCondition(changeFilter(criteria, { price: OPEN_RANGE }));
  const source = await getMatchSource(executor, criteria.filter);
  const [{ count }] = await executor.selectRows<{ count: number }>(
    `SELECT count(*) AS count FROM ${source}
     WHERE currency != ? AND lowestPrice IS NOT NULL AND ${sql}`,
    [criteria.storeCurrency, ...parameters],
  );
  return count;
}
