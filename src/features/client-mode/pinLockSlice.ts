import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { failedCount: 0, lockoutSeconds: 0 };

export const pinLockSlice = createSlice({
  name: 'pinLock',
  initialState,
  reducers: {
    failedCountChanged(state, action: PayloadAction<number>) {
      state.failedCount = action.payload;
    },
    lockoutSecondsChanged(state, action: PayloadAction<number>) {
      state.lockoutSeconds = action.payload;
    },
  },
  selectors: {
    selectFailedPinCount: state => state.failedCount,
    /** The time left, or 0 while the pad accepts entries. */
    selectLockoutSeconds: state => state.lockoutSeconds,
  },
});

export const { failedCountChanged, lockoutSecondsChanged } = pinLockSlice.actions;
export const { selectFailedPinCount, selectLockoutSeconds } = pinLockSlice.selectors;
