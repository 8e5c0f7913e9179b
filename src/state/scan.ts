import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Code } from '../domain/code';
import type { Description } from '../domain/describe';
import type { ScanRecord, Source } from '../domain/history/record';

export type NotSaved = 'off' | 'part' | 'secret' | 'failed';

/** A code with everything that the Result sheet shows about it. */
export interface Scan {
  code: Code;
  source: Source;
  description: Description;
  /** True for a link to a site that History has not seen. */
  firstVisit: boolean;
  /** True when other codes in the same picture lead to other sites. */
  rivalSites: boolean;
  record?: ScanRecord;
  notSaved?: NotSaved;
}

interface ScanState {
  current: Scan | null;
  /** The codes of one picture or frame, for the user to choose from. None is saved until it is chosen. */
  choices: Scan[];
  /** Null while batch mode is off. */
  batch: Scan[] | null;
}

const initialState: ScanState = { current: null, choices: [], batch: null };

const slice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanShown(state, { payload }: PayloadAction<Scan>) {
      state.current = payload;
    },
    choicesOffered(state, { payload }: PayloadAction<Scan[]>) {
      state.choices = payload;
    },
    /** A scan was saved, or its record changed, wherever that scan is on show. */
    scanStored(state, { payload }: PayloadAction<Scan>) {
      const { code, record, notSaved } = payload;
      for (const scan of [state.current, ...state.choices, ...(state.batch ?? [])]) {
        if (scan?.code.text === code.text && scan.code.format === code.format)
          Object.assign(scan, { record, notSaved });
      }
    },
    batchToggled(state) {
      state.batch = state.batch ? null : [];
    },
    batchGrew(state, { payload }: PayloadAction<Scan>) {
      state.batch?.unshift(payload);
    },
  },
});

export const { scanShown, choicesOffered, scanStored, batchToggled, batchGrew } = slice.actions;
export const scanReducer = slice.reducer;
