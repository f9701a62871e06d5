import { type Fix, type UnlistedMode, watchForDwells } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { isSettled } from '../../services/settle.service';
import type { AppThunk } from '../../types/store.types';
import { onServerClock, selectLocalZone } from '../location/location.selectors';
import { locate } from '../location/location.thunks';
import { showNotice } from '../notice.thunks';
import { selectUser, selectUserId, userAnswered } from '../session/session.slice';
import { requireSignIn } from '../session/session.thunks';
import {
  backgroundChecked,
  fixWatched,
  modeChosen,
  modeSaved,
  pingSettled,
  selectChosenMode,
} from './unlisted.slice';

const noteBackgroundPermission =
  (granted: boolean): AppThunk =>
  (dispatch, getState) => {
    if (!granted && !getState().unlisted.backgroundDenied) {
      dispatch(showNotice(i18n.t('unlisted.fellBack')));
    }
    dispatch(backgroundChecked({ granted }));
  };

/** The permission can be taken away, or be missing on another phone of the same account. */
export const recheckBackgroundPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    if (selectChosenMode(getState()) === 'background' || getState().unlisted.backgroundDenied) {
      dispatch(noteBackgroundPermission(await device.backgroundLocation.hasPermission()));
    }
  };

export const chooseUnlistedMode =
  (mode: UnlistedMode): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const hasAccount = mode === 'off' ? selectUserId(getState()) : await dispatch(requireSignIn());
    if (!hasAccount) {
      return;
    }
    if (mode === 'background' && !(await device.backgroundLocation.requestPermission())) {
      dispatch(modeChosen('foreground'));
      dispatch(noteBackgroundPermission(false));
    } else {
      dispatch(modeChosen(mode));
    }
    if (mode !== 'off' && getState().location.status === 'denied') {
      await dispatch(locate());
    }
  };

export const watchFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState, { flush }) => {
    const state = getState();
    const next = watchForDwells(state.unlisted, onServerClock(state, fix), selectLocalZone(state));
    if (next.whereabouts !== state.unlisted.whereabouts) {
      dispatch(fixWatched(next));
    }
    // `places` changes whenever a stop ends. redux-persist writes from a timer, and Android pauses
    // timers in the background, so the new place and ping are written explicitly.
    if (next.places !== state.unlisted.places) {
      void flush();
    }
  };

/** Resolves to whether there was a choice to save and the server has answered it. */
export const saveMode: AppThunk<Promise<boolean>> = async (dispatch, getState, { http }) => {
  const userId = selectUserId(getState());
  const unlistedMode = getState().unlisted.unsavedMode;
  if (!unlistedMode || !(await isSettled(http.patch('/me', { unlistedMode }, { quiet: true })))) {
    return false;
  }
  const user = selectUser(getState());
  if (user && user.id === userId) {
    // The rest of the answer may have been overtaken by a purchase.
    dispatch(userAnswered({ ...user, unlistedMode }));
    dispatch(modeSaved(unlistedMode));
  }
  return true;
};

/** Resolves to whether there was a ping to send and the server has answered it. */
export const sendNextPing: AppThunk<Promise<boolean>> = async (dispatch, getState, { http }) => {
  const [ping] = getState().unlisted.unsentPings;
  if (!ping || !(await isSettled(http.post('/dwell', ping, { quiet: true })))) {
    return false;
  }
  dispatch(pingSettled(ping));
  return true;
};
