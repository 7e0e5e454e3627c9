import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceState } from '../../models/deviceState';

import { clearPersonalState } from './preferencesSlice';

const initialState: DeviceState['drafts'] = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      if (payload.text) state[payload.conversationId] = payload.text;
      else delete state[payload.conversationId];
    },
  },
  extraReducers: (builder) => builder.addCase(clearPersonalState, () => initialState),
});

export const { setDraft } = draftsSlice.actions;
