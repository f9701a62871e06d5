import { keywordListSchema, mergeKeywords } from '@saturhaul/domain';
import type { AppThunk, Listen, RootState } from '../../types/store.types';
import { clockTicked } from '../clock/clock.slice';
import { appStarted, isCatchUpMoment } from '../phone/phone.slice';
import { selectIsPremium, selectUser, selectUserId, signedIn } from '../session/session.slice';
import { isKeywordEdit, isSameList, keywordsForgotten, keywordsSynced } from './keywords.slice';

const hasUnsentEdits = ({ keywords }: RootState): boolean =>
  !isSameList(keywords.list, keywords.synced);

const syncKeywords =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const userId = selectUserId(getState());
    const isSameAccount = (): boolean => selectUserId(getState()) === userId;

    const answer = await http.get<unknown>('/keywords', { quiet: true });
    const theirs = keywordListSchema.parse(answer.data).keywords;
    const { list: sent, synced } = getState().keywords;
    const stored = hasUnsentEdits(getState()) ? mergeKeywords(synced, sent, theirs) : theirs;
    if (isSameAccount() && !isSameList(stored, theirs)) {
      await http.put('/keywords', { keywords: stored }, { quiet: true });
    }
    if (isSameAccount()) {
      dispatch(keywordsSynced({ sent, stored }));
    }
  };

export const listenForKeywords = (listen: Listen): void => {
  listen({
    actionCreator: appStarted,
    effect: (_, { dispatch, getState }) => {
      if (!selectUser(getState())?.premium) {
        dispatch(keywordsForgotten());
      }
    },
  });

  let lastSync = Promise.resolve();
  listen({
    predicate: (action, state, before) =>
      state.phone.started &&
      selectIsPremium(state) &&
      (!selectIsPremium(before) ||
        [isCatchUpMoment, isKeywordEdit, signedIn.match].some(matches => matches(action)) ||
        (clockTicked.match(action) && hasUnsentEdits(state))),
    effect: (_, { dispatch }) => {
      // After a failure the edits stay unsent, and the next tick tries again.
      lastSync = lastSync.then(() => dispatch(syncKeywords())).catch(() => {});
    },
  });
};
