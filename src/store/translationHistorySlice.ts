import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_HISTORY_ENTRY_COUNT, type TranslationEntry } from '../../models/translation';

import { clearPersonalState } from './preferencesSlice';

const initialState: TranslationEntry[] = [];

/** Newest first. The history never leaves the device. */
export const translationHistorySlice = createSlice({
  name: 'translationHistory',
  initialState,
  reducers: {
    addHistoryEntry: (state, { payload }: PayloadAction<TranslationEntry>) =>
      [payload, ...state].slice(0, MAX_HISTORY_ENTRY_COUNT),
    deleteHistoryEntry: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
    clearHistory: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(clearPersonalState, () => initialState),
});

export const { addHistoryEntry, deleteHistoryEntry, clearHistory } = translationHistorySlice.actions;
