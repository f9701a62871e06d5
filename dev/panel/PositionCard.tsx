import { addDaysTo, dateIn, type Point, type Route, type Sale } from '@saturhaul/domain';
import axios from 'axios';
import type { ReactElement } from 'react';
import { HOME, TOWN_TIME_ZONE } from '../phone/conditions';
import { decodeToken, SESSION_KEY } from '../phone/savedSession';
import { conditions } from '../phone/state';
import { Actions, Card, Switch } from './controls';
import { useShared } from './hooks';

const PLACES: Record<string, Point> = {
  'Humboldt Park': HOME,
  'Logan Square': { lat: 41.9284, lng: -87.7073 },
  'Wicker Park': { lat: 41.9088, lng: -87.6774 },
  'Out of town': { lat: 42.27, lng: -89.09 },
};

const goToNextStop = async (): Promise<void> => {
  const token = decodeToken(localStorage.getItem(SESSION_KEY));
  const api = axios.create({ headers: { authorization: `Bearer ${token}` } });
  const today = dateIn(TOWN_TIME_ZONE, Date.now());
  for (const date of token ? [today, addDaysTo(today, 1)] : []) {
    const { stopIds, visitedStopIds } = (await api.get<Route>(`/routes/${date}`)).data;
    const next = stopIds.find(id => !visitedStopIds.includes(id));
    if (next) {
      const { lat, lng } = (await api.get<Sale>(`/sales/${next}`)).data;
      return conditions.change({ position: { lat, lng } });
    }
  }
  throw new Error('No stop is left today or tomorrow. Star a sale first.');
};

export const PositionCard = (): ReactElement => {
  const { position, location, backgroundLocation } = useShared(conditions);
  return (
    <Card title="Position">
      <Actions
        actions={[
          ...Object.entries(PLACES).map(([label, point]) => ({
            label,
            chosen: position?.lat === point.lat && position.lng === point.lng,
            run: () => conditions.change({ position: point }),
          })),
          { label: 'Go to the next stop', run: goToNextStop },
        ]}
      />
      <Switch
        label="Deny location"
        on={location === 'denied'}
        onChange={on => conditions.change({ location: on ? 'denied' : 'granted' })}
      />
      <Switch
        label="Deny background location"
        on={backgroundLocation === 'denied'}
        onChange={on => conditions.change({ backgroundLocation: on ? 'denied' : 'granted' })}
      />
      <p>The sample town’s house numbers end in 0 or 5, like 2630 W Cortez St, Chicago.</p>
    </Card>
  );
};
