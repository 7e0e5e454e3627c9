import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, type Preferences } from '../../models/deviceState';
import { EMPTY_MOVE, type Move } from '../../models/journey';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    setPreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
    updateGuestMove(state, { payload }: PayloadAction<{ countryCode: string; changes: Partial<Move> }>) {
      const { countryCode, changes } = payload;
      state.guestMoves[countryCode] = { ...EMPTY_MOVE, ...state.guestMoves[countryCode], ...changes };
    },
    /** Every slice that holds personal data resets on this action. */
    clearPersonalState: ({ countryCode, language }) => ({ ...DEFAULT_PREFERENCES, countryCode, language }),
  },
});

export const { setPreferences, updateGuestMove, clearPersonalState } = preferencesSlice.actions;
