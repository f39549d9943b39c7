import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { activeClientChanged } from '../client-mode/modeSlice';
import { type CatalogFilter, EMPTY_FILTER, type SortOrder } from './catalogFilter';

export interface FilterState {
  applied: CatalogFilter;
  sortOrder: SortOrder;
  searchText: string;
  /** The index, in the current results, of the frame that was last opened from the grid. */
  openedIndex: number;
  /** The number of hidden suppliers that left `applied` since the notice was last dismissed. */
  removedSupplierCount: number;
}

const initialState: FilterState = {
  applied: EMPTY_FILTER,
  sortOrder: 'name',
  searchText: '',
  openedIndex: 0,
  removedSupplierCount: 0,
};

export const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    filterApplied(state, action: PayloadAction<CatalogFilter>) {
      state.applied = action.payload;
      state.openedIndex = 0;
      state.removedSupplierCount = 0;
    },
    sortOrderChanged(state, action: PayloadAction<SortOrder>) {
      state.sortOrder = action.payload;
      state.openedIndex = 0;
    },
    searchTextChanged(state, action: PayloadAction<string>) {
      state.searchText = action.payload;
      state.openedIndex = 0;
    },
    resultOpened(state, action: PayloadAction<number>) {
      state.openedIndex = action.payload;
    },
    /** Takes the ids of all visible suppliers and removes any other from the applied filter. */
    visibleSuppliersLoaded(state, action: PayloadAction<string[]>) {
      const remainingIds = state.applied.supplierId.filter(id => action.payload.includes(id));
      const removedCount = state.applied.supplierId.length - remainingIds.length;
      if (removedCount > 0) {
        state.applied.supplierId = remainingIds;
        state.removedSupplierCount += removedCount;
      }
    },
    supplierNoticeDismissed(state) {
      state.removedSupplierCount = 0;
    },
  },
  extraReducers: builder => {
    // Client List and Client Detail dispatch it on focus, so a search ends with its Catalog screen.
    builder.addCase(activeClientChanged, state => {
      state.searchText = '';
      state.openedIndex = 0;
    });
  },
});
