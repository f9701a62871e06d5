import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Plan, PlanSnapshot } from '@saturhaul/domain';
import { accountDeleted, accountLeft } from '../session/session.slice';
import {
  type AccountPlan,
  EMPTY_ACCOUNT_PLAN,
  type RefusedChange,
  withSnapshot,
} from './accountPlan';
import type { QueuedChange, SalesById } from './outbox';

export interface PlansState {
  byUserId: Record<string, AccountPlan>;
}

const initialState: PlansState = { byUserId: {} };

/** Every action names its account, so that a late answer can't reach the next one. */
const forAccount =
  <Payload>(update: (account: AccountPlan, payload: Payload) => AccountPlan) =>
  (state: PlansState, { payload }: PayloadAction<Payload & { userId: string }>): void => {
    const account = original(state)?.byUserId[payload.userId] ?? EMPTY_ACCOUNT_PLAN;
    state.byUserId[payload.userId] = update(account, payload);
  };

interface Tap {
  plan: Plan;
  tappedAt: number;
}

type Topic = Pick<RefusedChange, 'kind' | 'subject'>;

const withTap = (
  account: AccountPlan,
  { plan: { marks, routes }, tappedAt }: Tap,
): AccountPlan => ({
  ...account,
  marks,
  routes,
  latestTapAt: Math.max(account.latestTapAt, tappedAt),
});

const refusalsBesides = ({ refused }: AccountPlan, { kind, subject }: Topic): RefusedChange[] =>
  refused.filter(other => other.kind !== kind || other.subject !== subject);

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    changeQueued: forAccount<Tap & { change: QueuedChange; sales: SalesById }>((account, tap) => ({
      ...withTap(account, tap),
      sales: tap.sales,
      outbox: [...account.outbox, tap.change],
    })),
    /** Reserves `tappedAt`, so that later changes outrank the request even if it arrives last. */
    optimizeRequested: forAccount<{ tappedAt: number }>((account, { tappedAt }) =>
      withTap(account, { plan: account, tappedAt }),
    ),
    routeOptimized: forAccount(withTap),
    changesSettled: forAccount<{ count: number }>((account, { count }) => ({
      ...account,
      outbox: account.outbox.slice(count),
    })),
    changeRefused: forAccount<{ refusal: RefusedChange }>((account, { refusal }) => ({
      ...account,
      refused: [...refusalsBesides(account, refusal), refusal],
    })),
    refusalCleared: forAccount<Topic>((account, topic) => ({
      ...account,
      refused: refusalsBesides(account, topic),
    })),
    snapshotPulled: forAccount<{ snapshot: PlanSnapshot }>((account, { snapshot }) =>
      withSnapshot(account, snapshot),
    ),
    leavingTimeChosen: forAccount<{ date: string; time?: string }>((account, { date, time }) => ({
      ...account,
      leavingTimes: { ...account.leavingTimes, [date]: time },
    })),
  },
  extraReducers: builder =>
    builder
      // Only what the server lacks waits on the phone for its account to return.
      .addCase(accountLeft, ({ byUserId }) => {
        for (const [userId, { outbox, refused, latestTapAt }] of Object.entries(byUserId)) {
          if (outbox.length + refused.length > 0) {
            byUserId[userId] = { ...EMPTY_ACCOUNT_PLAN, outbox, refused, latestTapAt };
          } else {
            delete byUserId[userId];
          }
        }
      })
      .addCase(accountDeleted, ({ byUserId }, { payload }) => {
        delete byUserId[payload.userId];
      }),
});

export const {
  changeQueued,
  optimizeRequested,
  routeOptimized,
  changesSettled,
  changeRefused,
  refusalCleared,
  snapshotPulled,
  leavingTimeChosen,
} = plansSlice.actions;
