import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '../../models/writes';

import { clearPersonalState } from './preferencesSlice';

const initialState: OutboxEntry[] = [];

/** Mirrors the Outbox service, so that screens can show queued writes. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: { setOutboxEntries: (_state, { payload }: PayloadAction<OutboxEntry[]>) => payload },
  extraReducers: (builder) => builder.addCase(clearPersonalState, () => initialState),
});

export const { setOutboxEntries } = outboxSlice.actions;
