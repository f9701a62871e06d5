import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { metersBetween, type Point } from '@saturhaul/domain';
import { useLayoutEffect, useState } from 'react';
import { type Failure, toFailure } from '../../services/failure.service';
import { useOwnSalesQuery, useSearchQuery } from '../../services/sales.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOnline } from '../../store/phone/phone.slice';
import {
  selectBrowsedDate,
  selectKeyword,
  selectRadiusMi,
  selectSearchCenter,
} from '../../store/search/filters.slice';
import { searchLoaded } from '../../store/search/results.slice';
import { selectSignedIn } from '../../store/session/session.slice';

export interface SearchProgress {
  center: Point | null;
  status: 'loading' | 'loaded' | 'offline' | 'failed';
  failure: Failure | undefined;
  retry(): Promise<unknown>;
}

const SAME_CENTER_METERS = 300;
const REFRESH_MS = 5 * 60_000;

/** Follows the user in strides, and only while the map is in front, so that driving doesn't search. */
const useSettledCenter = (focused: boolean): Point | null => {
  const latest = useAppSelector(selectSearchCenter);
  const [settled, setSettled] = useState(latest);
  const moved =
    latest && settled
      ? focused && metersBetween(latest, settled) > SAME_CENTER_METERS
      : latest !== settled;
  if (moved) {
    setSettled(latest);
  }
  return moved ? latest : settled;
};

/** Runs the search that the filters describe. Only its answer, never an earlier one's, is stored. */
export const useSaleSearch = (): SearchProgress => {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const center = useSettledCenter(focused);
  const date = useAppSelector(selectBrowsedDate);
  const radiusMi = useAppSelector(selectRadiusMi);
  const keyword = useAppSelector(selectKeyword);
  const online = useAppSelector(selectOnline);

  useOwnSalesQuery(undefined, { skip: !useAppSelector(selectSignedIn) });
  const { currentData, error, isFetching, refetch } = useSearchQuery(
    center
      ? { lat: center.lat, lng: center.lng, date, radiusMi, q: keyword || undefined }
      : skipToken,
    { pollingInterval: focused ? REFRESH_MS : 0, skipPollingIfUnfocused: true },
  );
  const isStored = useAppSelector(state => state.results.last === currentData);

  useLayoutEffect(() => {
    if (currentData) {
      dispatch(searchLoaded(currentData));
    }
  }, [currentData, dispatch]);

  const failure = error && !isFetching ? toFailure(error) : undefined;
  const progress = { center, failure, retry: refetch };
  if (!online || failure?.code === 'offline') {
    return { ...progress, status: 'offline' };
  }
  if (failure) {
    return { ...progress, status: 'failed' };
  }
  return { ...progress, status: isStored ? 'loaded' : 'loading' };
};
