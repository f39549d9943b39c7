import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Mode = 'retailer' | 'client';

interface ModeState {
  current: Mode;
  activeClientId: string | null;
}

const initialState: ModeState = { current: 'client', activeClientId: null };

export const modeSlice = createSlice({
  name: 'mode',
  initialState,
  reducers: {
    modeChanged: (_state, action: PayloadAction<ModeState>) => action.payload,
    activeClientChanged(state, action: PayloadAction<string | null>) {
      if (state.current === 'retailer') {
        state.activeClientId = action.payload;
      }
    },
  },
  selectors: {
    selectMode: state => state.current,
    selectIsClientMode: state => state.current === 'client',
    selectActiveClientId: state => state.activeClientId,
  },
});

export const { modeChanged, activeClientChanged } = modeSlice.actions;
export const { selectMode, selectIsClientMode, selectActiveClientId } = modeSlice.selectors;
