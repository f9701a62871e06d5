import { i18n } from '../../libs/i18n';
import type { Listen } from '../../types/store.types';
import { keepSending } from '../keepSending';
import { selectMayLocate } from '../location/location.selectors';
import { isCatchUpMoment } from '../phone/phone.slice';
import { subscribeWhile } from '../subscribeWhile';
import {
  fixWatched,
  modeChosen,
  selectChosenMode,
  selectUnlistedMode,
  turnedOff,
} from './unlisted.slice';
import { recheckBackgroundPermission, saveMode, sendNextPing, watchFix } from './unlisted.thunks';

export const listenForUnlisted = (listen: Listen): void => {
  // Always uses this one too, because the background locator rests while the phone lies still.
  subscribeWhile(
    listen,
    state => selectMayLocate(state) && selectUnlistedMode(state) !== 'off',
    (dispatch, _getState, { device }) => device.location.watch(fix => dispatch(watchFix(fix))),
  );

  subscribeWhile(
    listen,
    state => selectMayLocate(state) && selectUnlistedMode(state) === 'background',
    (dispatch, _getState, { device }) =>
      device.backgroundLocation.watch(fix => dispatch(watchFix(fix)), {
        title: i18n.t('unlisted.running.title'),
        text: i18n.t('unlisted.running.text'),
      }),
  );

  listen({
    predicate: (action, state, before) =>
      isCatchUpMoment(action) || selectChosenMode(state) !== selectChosenMode(before),
    effect: async (_, { dispatch, getState }) => {
      if (selectChosenMode(getState()) === 'off') {
        dispatch(turnedOff());
      } else {
        await dispatch(recheckBackgroundPermission());
      }
    },
  });

  keepSending(listen, modeChosen.match, saveMode);
  keepSending(
    listen,
    action => fixWatched.match(action) && action.payload.pings.length > 0,
    sendNextPing,
  );
};
