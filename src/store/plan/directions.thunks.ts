import type { Sale } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { directionsLink, type NavigationApp } from '../../services/directions.service';
import { salesService } from '../../services/sales.service';
import type { AppThunk } from '../../types/store.types';
import { showNotice } from '../notice.thunks';
import { navigationAppAsked, selectDirections } from './directions.slice';

const askForApp =
  (): AppThunk<Promise<NavigationApp | null>> =>
  async (dispatch, getState, { until }) => {
    // The second of two quick taps must not open directions again.
    if (selectDirections(getState()).question === 'open') {
      return null;
    }
    dispatch(navigationAppAsked());
    await until(state => selectDirections(state).question !== 'open');
    const { question, app } = selectDirections(getState());
    return question === 'answered' ? app : null;
  };

const handOff =
  (sale: Sale, remembered: NavigationApp | null): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { device }) => {
    const app = remembered ?? (await dispatch(askForApp()));
    if (!app) {
      return false;
    }
    try {
      await device.links.open(directionsLink(app, sale));
    } catch {
      const text = i18n.t('route.directions.failed', {
        app: i18n.t(`route.directions.apps.${app}`),
      });
      const run = (): unknown => dispatch(handOff(sale, null));
      dispatch(showNotice(text, { label: i18n.t('route.directions.change'), run }));
      return false;
    }
    const tap = { saleId: sale.id, kind: 'directions' } as const;
    void dispatch(salesService.endpoints.countTap.initiate(tap, { track: false }));
    return true;
  };

/** Opens the remembered navigation app, and asks which the first time. Resolves to whether it opened. */
export const openDirections =
  (sale: Sale): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(handOff(sale, selectDirections(getState()).app));
