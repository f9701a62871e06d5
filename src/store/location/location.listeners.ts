import { isAnyOf } from '@reduxjs/toolkit';
import type { Listen } from '../../types/store.types';
import { appStarted, cameToForeground } from '../phone/phone.slice';
import { locate } from './location.thunks';

export const listenForLocation = (listen: Listen): void => {
  listen({
    matcher: isAnyOf(appStarted, cameToForeground),
    effect: async (action, { dispatch }) => {
      await dispatch(locate({ prompt: appStarted.match(action) }));
    },
  });
};
