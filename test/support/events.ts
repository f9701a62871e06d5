import type { CommunityEvent } from '@saturhaul/domain';
import { CHICAGO, saleDay, type ApiClient } from './client';
import { TOMORROW } from './clock';

/** The body of `POST /events` for an event in Chicago today and tomorrow. */
export const eventInput = (fields = {}) => ({
  name: 'Humboldt Park Sale Days',
  address: 'Humboldt Park, Chicago',
  ...CHICAGO,
  days: [saleDay(), saleDay(TOMORROW)],
  ...fields,
});

export const postEvent = (organizer: ApiClient, fields = {}): Promise<CommunityEvent> =>
  organizer.ok('POST', '/events', eventInput(fields));
