import { isAnyOf } from '@reduxjs/toolkit';
import { backend } from '../../services/backend.service';
import { huntsService } from '../../services/hunts.service';
import type { Listen } from '../../types/store.types';
import { clockTicked } from '../clock/clock.slice';
import { keepSending } from '../keepSending';
import { selectMayLocate } from '../location/location.selectors';
import { wentToBackground } from '../phone/phone.slice';
import { drivingStarted, navigationStarted, stopCheckedOff } from '../plan';
import { changesSettled } from '../plan/plans.slice';
import { selectUserId } from '../session/session.slice';
import { subscribeWhile } from '../subscribeWhile';
import { selectActiveRecording } from './hunts.selectors';
import {
  huntsFetched,
  recordingExtended,
  recordingStopped,
  recordingUploaded,
} from './hunts.slice';
import {
  recordFix,
  recordRouteAction,
  stopExpiredRecording,
  uploadNextRecording,
} from './hunts.thunks';

export const listenForHunts = (listen: Listen): void => {
  for (const actionCreator of [navigationStarted, drivingStarted, stopCheckedOff]) {
    listen({
      actionCreator,
      effect: ({ payload }, { dispatch }) => dispatch(recordRouteAction(payload)),
    });
  }

  listen({
    actionCreator: clockTicked,
    effect: (_, { dispatch }) => dispatch(stopExpiredRecording()),
  });

  subscribeWhile(
    listen,
    state => selectMayLocate(state) && selectActiveRecording(state) !== undefined,
    (dispatch, _getState, { device }) => device.location.watch(fix => dispatch(recordFix(fix))),
  );

  keepSending(
    listen,
    isAnyOf(recordingExtended, recordingStopped, wentToBackground),
    uploadNextRecording,
  );

  listen({
    predicate: huntsService.endpoints.hunts.matchFulfilled,
    effect: ({ payload, meta }, { dispatch, getState }) => {
      if (meta.arg.originalArgs.userId === selectUserId(getState())) {
        dispatch(huntsFetched(payload));
      }
    },
  });

  // The server derives totals, history and the heatmap from marks and segments.
  listen({
    matcher: isAnyOf(changesSettled, recordingUploaded),
    effect: (_, { dispatch }) => {
      dispatch(backend.util.invalidateTags(['Hunts']));
    },
  });
};
