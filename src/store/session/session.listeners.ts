import { isAnyOf } from '@reduxjs/toolkit';
import { backend } from '../../services/backend.service';
import type { Listen } from '../../types/store.types';
import { isCatchUpMoment } from '../phone/phone.slice';
import { accountLeft, selectIsPremium, selectUserId, signedIn, signedOut } from './session.slice';
import { endLeftSessions } from './session.thunks';

export const listenForSession = (listen: Listen): void => {
  listen({
    matcher: isAnyOf(isCatchUpMoment, signedIn, signedOut),
    effect: async (_, { dispatch }) => {
      await dispatch(endLeftSessions());
    },
  });

  listen({
    predicate: (_, state, before) =>
      selectUserId(before) !== null && selectUserId(state) !== selectUserId(before),
    effect: (_, { dispatch, extra }) => {
      // Its Undo would act on the next account.
      if (extra.notices.current()?.action) {
        extra.notices.show(null);
      }
      dispatch(accountLeft());
      dispatch(backend.util.resetApiState());
    },
  });

  // The server shows each viewer different sales, photos and points.
  listen({
    predicate: (action, state, before) =>
      signedIn.match(action) ||
      (state.phone.started && selectIsPremium(state) !== selectIsPremium(before)),
    effect: (_, { dispatch }) => {
      dispatch(backend.util.invalidateTags(['Sales', 'Events', 'Feedback', 'Hunts', 'Sharing']));
    },
  });
};
