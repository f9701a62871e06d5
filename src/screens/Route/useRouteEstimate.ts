import { type Arrival, clockTimeIn, estimateArrivals, leavingInstant } from '@saturhaul/domain';
import { useMemo } from 'react';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/location.slice';
import { selectLeavingTime, selectUnvisitedStops } from '../../store/plan';

export interface StopEstimate extends Arrival {
  /** `at` as `HH:mm` in the sale's time zone. */
  clockTime: string;
}

export interface RouteEstimate {
  /** `HH:mm` in the next stop's time zone. */
  leavingTime: string;
  isLeavingNow: boolean;
  remainingMeters: number;
  lastArrivalTime: string;
  bySaleId: Partial<Record<string, StopEstimate>>;
}

/** Estimates for the unvisited stops on `date`. Null when every stop is visited. */
export const useRouteEstimate = (date: string): RouteEstimate | null => {
  const unvisitedStops = useAppSelector(state => selectUnvisitedStops(state, date));
  const chosenTime = useAppSelector(state => selectLeavingTime(state, date));
  const start = useAppSelector(selectOrigin);
  const now = useAppSelector(selectNow);

  return useMemo(() => {
    const sales = unvisitedStops.map(stop => stop.sale);
    if (sales.length === 0) {
      return null;
    }
    const trip = { date, start, stops: sales };
    const leaveAt = leavingInstant(trip, chosenTime, now);
    const estimates = estimateArrivals(trip, leaveAt).map((arrival, index) => ({
      ...arrival,
      clockTime: clockTimeIn(sales[index].timeZone, arrival.at),
    }));
    return {
      leavingTime: clockTimeIn(sales[0].timeZone, leaveAt),
      isLeavingNow: leaveAt === now,
      remainingMeters: estimates.reduce((sum, { meters }) => sum + meters, 0),
      lastArrivalTime: estimates[estimates.length - 1].clockTime,
      bySaleId: Object.fromEntries(sales.map((sale, index) => [sale.id, estimates[index]])),
    };
  }, [date, unvisitedStops, chosenTime, start, now]);
};
