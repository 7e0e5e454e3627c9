import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Problem = 'changeRefused' | 'sessionEnded' | 'accountSuspended' | 'storageFull';

/** A failure of background work, which no screen is waiting on. The app shows it once and clears it. */
export const problemSlice = createSlice({
  name: 'problem',
  initialState: null as Problem | null,
  reducers: { setProblem: (_state, { payload }: PayloadAction<Problem | null>) => payload },
});

export const { setProblem } = problemSlice.actions;
