import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type DwellMemory,
  type DwellPing,
  EMPTY_DWELL_MEMORY,
  type UnlistedMode,
} from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { accountDeleted, accountLeft, selectSignedIn, selectUser } from '../session/session.slice';

export interface UnlistedState extends DwellMemory {
  /** A choice that holds on this phone, also offline, until the server has it. */
  unsavedMode: UnlistedMode | null;
  /** Always was wanted, and this phone doesn't allow it. */
  backgroundDenied: boolean;
  unsentPings: DwellPing[];
}

const initialState: UnlistedState = {
  ...EMPTY_DWELL_MEMORY,
  unsavedMode: null,
  backgroundDenied: false,
  unsentPings: [],
};

export const unlistedSlice = createSlice({
  name: 'unlisted',
  initialState,
  reducers: {
    modeChosen: (state, { payload }: PayloadAction<UnlistedMode>) => {
      state.unsavedMode = payload;
      state.backgroundDenied = false;
    },
    modeSaved: (state, { payload }: PayloadAction<UnlistedMode>) => {
      if (state.unsavedMode === payload) {
        state.unsavedMode = null;
      }
    },
    backgroundChecked: (state, { payload }: PayloadAction<{ granted: boolean }>) => {
      state.backgroundDenied = !payload.granted;
    },
    fixWatched: (state, { payload }: PayloadAction<DwellMemory & { pings: DwellPing[] }>) => {
      state.whereabouts = payload.whereabouts;
      state.places = payload.places;
      state.unsentPings.push(...payload.pings);
    },
    pingSettled: (state, { payload }: PayloadAction<DwellPing>) => {
      state.unsentPings = state.unsentPings.filter(ping => ping.startedAt !== payload.startedAt);
    },
    turnedOff: state => {
      state.whereabouts = null;
      state.unsentPings = [];
    },
  },
  extraReducers: builder =>
    builder
      // No screen shows the places, and without them the next account would report this phone's home.
      .addCase(accountLeft, ({ places }) => ({ ...initialState, places }))
      .addCase(accountDeleted, () => initialState),
});

export const { modeChosen, modeSaved, backgroundChecked, fixWatched, pingSettled, turnedOff } =
  unlistedSlice.actions;

/** The account's mode. Pings need sign-in, so it is off without one. */
export const selectChosenMode = (state: RootState): UnlistedMode =>
  (selectSignedIn(state) && (state.unlisted.unsavedMode ?? selectUser(state)?.unlistedMode)) ||
  'off';

export const selectFellBack = (state: RootState): boolean =>
  state.unlisted.backgroundDenied && selectChosenMode(state) !== 'off';

/** The mode that this phone runs in. */
export const selectUnlistedMode = (state: RootState): UnlistedMode =>
  selectFellBack(state) ? 'foreground' : selectChosenMode(state);
