import { splitSearchTerms } from '../../database/searchText';

/** Returns the suppliers whose name contains every word of `searchText`. */
export function searchSuppliers<Supplier extends { searchName: string }>(
  suppliers: Supplier[],
  searchText: string,
): Supplier[] {
  const terms = splitSearchTerms(searchText);
  return suppliers.filter(({ searchName }) => terms.every(term => searchName.includes(term)));
}
