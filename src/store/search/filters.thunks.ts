import { FREE_LIMITS, isFreeSearchDate, type Place, type Point } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import type { AppThunk } from '../../types/store.types';
import { postalPlaceChosen } from '../location/location.slice';
import { locate, lookUpZone } from '../location/location.thunks';
import { showNotice } from '../notice.thunks';
import { requirePremium } from '../premium/purchase.thunks';
import { filtersChanged, selectToday } from './filters.slice';

// Each resolves to whether the filter was changed, which a lock may prevent.
type FilterThunk = AppThunk<Promise<boolean>>;

const changeIfAllowed =
  (
    change: Parameters<typeof filtersChanged>[0],
    lock: 'date' | 'radius' | 'place' | null,
  ): FilterThunk =>
  async dispatch => {
    const allowed = !lock || (await dispatch(requirePremium(lock)));
    if (allowed) {
      dispatch(filtersChanged(change));
    }
    return allowed;
  };

export const searchOn =
  (date: string): FilterThunk =>
  (dispatch, getState) =>
    dispatch(
      changeIfAllowed({ date }, isFreeSearchDate(date, selectToday(getState())) ? null : 'date'),
    );

export const searchWithin = (radiusMi: number): FilterThunk =>
  changeIfAllowed({ radiusMi }, radiusMi > FREE_LIMITS.radiusMi ? 'radius' : null);

export const searchAround =
  ({ lat, lng }: Point): FilterThunk =>
  async dispatch => {
    if (!(await dispatch(requirePremium('place')))) {
      return false;
    }
    const zone = await dispatch(lookUpZone({ lat, lng }));
    dispatch(filtersChanged({ place: { lat, lng, ...zone, label: i18n.t('finding.mapPoint') } }));
    return true;
  };

/** A typed place is free only while the phone has no position of its own. */
export const searchAt =
  (place: Place): FilterThunk =>
  (dispatch, getState) => {
    if (getState().location.status === 'found') {
      return dispatch(changeIfAllowed({ place }, 'place'));
    }
    dispatch(postalPlaceChosen(place));
    return dispatch(changeIfAllowed({ place: null }, null));
  };

export const searchNearMe =
  (): FilterThunk =>
  async (dispatch, getState, { device }) => {
    await dispatch(locate());
    const { status } = getState().location;
    if (status === 'denied') {
      dispatch(
        showNotice(i18n.t('finding.place.stillDenied'), {
          label: i18n.t('common.settings'),
          run: () => device.links.openSystemSettings(),
        }),
      );
    } else if (status === 'noFix') {
      dispatch(showNotice(i18n.t('finding.place.stillNoFix')));
    }
    return dispatch(changeIfAllowed({ place: null }, null));
  };
