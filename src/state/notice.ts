import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

/** A short message at the foot of the screen. It holds keys, so that it follows a change of language. */
export interface Notice {
  key: ParseKeys;
  values?: Record<string, string | number>;
  action?: { key: ParseKeys; run(): void };
}

const slice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    showNotice: (_, { payload }: PayloadAction<Notice>) => payload,
    dismissNotice: () => null,
  },
});

export const { showNotice, dismissNotice } = slice.actions;
export const noticeReducer = slice.reducer;
