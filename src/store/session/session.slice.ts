import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isPremiumAt, type Session, type User } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { selectNow } from '../clock/clock.slice';

export interface SessionState {
  token: string | null;
  /** The server's last answer. It outlasts a lapsed token, so that queued changes keep their owner. */
  user: User | null;
  /** Sessions that were left on this phone and that the server has yet to end. */
  tokensToEnd: string[];
}

const initialState: SessionState = { token: null, user: null, tokensToEnd: [] };

const withTokenLeft = ({ token, tokensToEnd }: SessionState): string[] =>
  token ? [...tokensToEnd, token] : tokensToEnd;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }: PayloadAction<Session>) => ({
      token,
      user,
      tokensToEnd: withTokenLeft(state),
    }),
    signedOut: state => ({ token: null, user: null, tokensToEnd: withTokenLeft(state) }),
    /** Slices drop all that they keep for this user. */
    accountDeleted: (state, _: PayloadAction<{ userId: string }>) => ({
      ...state,
      token: null,
      user: null,
    }),
    tokenEnded: (state, { payload: token }: PayloadAction<string>) => {
      state.tokensToEnd = state.tokensToEnd.filter(left => left !== token);
      if (state.token === token) {
        state.token = null;
      }
    },
    userAnswered: (state, { payload: user }: PayloadAction<User>) => {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
  },
});

export const { signedIn, signedOut, accountDeleted, tokenEnded, userAnswered } =
  sessionSlice.actions;

/** A user is no longer the one on this phone. Slices drop what the next one must not see. */
export const accountLeft = createAction('session/accountLeft');

export const selectUser = (state: RootState): User | null => state.session.user;
export const selectUserId = (state: RootState): string | null => state.session.user?.id ?? null;
export const selectSignedIn = (state: RootState): boolean => state.session.token !== null;

export const selectPremiumUntil = ({ session: { token, user } }: RootState): string | null =>
  token && user?.premium ? user.premiumUntil : null;

export const selectIsPremium = (state: RootState): boolean =>
  isPremiumAt(selectPremiumUntil(state), selectNow(state));
