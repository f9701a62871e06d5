import { FREE_LIMITS, MAX_ROUTE_STOPS } from '../rules/limits';

const REFUSALS = {
  saleGone: { status: 404, code: 'not_found', message: 'This sale is no longer available.' },
  routeFull: {
    status: 409,
    code: 'route_full',
    message: `A route holds at most ${MAX_ROUTE_STOPS} stops. Unstar one to make room.`,
  },
  premiumColor: {
    status: 402,
    code: 'premium_required',
    message: `This color needs Premium. Choose one of the first ${FREE_LIMITS.markerColors}.`,
  },
  premiumOptimize: {
    status: 402,
    code: 'premium_required',
    message: `Optimizing more than ${FREE_LIMITS.optimizedStops} stops needs Premium.`,
  },
} as const;

/** Thrown for a change that the rules don't allow, with the API's answer to it. */
export class PlanRefusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(readonly reason: keyof typeof REFUSALS) {
    super(REFUSALS[reason].message);
    this.status = REFUSALS[reason].status;
    this.code = REFUSALS[reason].code;
  }
}
