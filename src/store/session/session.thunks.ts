import {
  type IdentityProvider,
  type SessionRequest,
  sessionSchema,
  userSchema,
} from '@saturhaul/domain';
import type { AppThunk } from '../../types/store.types';
import {
  accountDeleted,
  selectSignedIn,
  selectUser,
  selectUserId,
  signedIn,
  tokenEnded,
  userAnswered,
} from './session.slice';
import { signInOpened } from './signInPrompt.slice';

// A refused link or code says nothing about the session that is already open.
const AS_GUEST = { token: '', quiet: true };

/** Opens Sign in where it is needed. Resolves to whether the user is then signed in. */
export const requireSignIn =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { until }) => {
    if (!selectSignedIn(getState())) {
      dispatch(signInOpened());
      await until(state => !state.signInPrompt.open);
    }
    return selectSignedIn(getState());
  };

export const openSession =
  (request: SessionRequest): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    const { data } = await http.post<unknown>('/auth/session', request, AS_GUEST);
    dispatch(signedIn(sessionSchema.parse(data)));
  };

export const signInWithProvider =
  (provider: IdentityProvider): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http, device }) => {
    const { data } = await http.post<{ nonce: string }>('/auth/nonce', {}, AS_GUEST);
    const idToken = await device.signInWithProvider(provider, data.nonce);
    if (idToken) {
      await dispatch(openSession({ idToken }));
    }
  };

/** Asks the server about the user. Without an answer, the last one stands. */
export const refreshUser =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    if (!selectSignedIn(getState())) {
      return;
    }
    const userWhenAsked = selectUser(getState());
    const answer = await http.get<unknown>('/me', { quiet: true }).catch(() => null);
    const user = userSchema.safeParse(answer?.data).data;
    // An answer that a purchase overtook would take premium away again.
    if (user && selectUser(getState()) === userWhenAsked) {
      dispatch(userAnswered(user));
    }
  };

/** Tokens that can't be ended now stay listed for the next try. */
export const endLeftSessions =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { http }) =>
    Promise.allSettled(
      getState().session.tokensToEnd.map(async token => {
        await http.delete('/auth/session', { token, quiet: true });
        dispatch(tokenEnded(token));
      }),
    );

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const userId = selectUserId(getState());
    if (userId) {
      // Quiet, since a repeat after Sign in could delete a different account.
      await http.delete('/me', { quiet: true });
      dispatch(accountDeleted({ userId }));
    }
  };
