import type { SaleDay } from '@saturhaul/domain';
import type { JSONColumnType, Selectable } from 'kysely';

interface EventsTable {
  id: string;
  ownerId: string;
  name: string;
  description: string;
  address: string;
  lat: number;
  lng: number;
  timeZone: string;
  days: JSONColumnType<SaleDay[]>;
  photos: JSONColumnType<string[]>;
  endsAt: Date;
}

export type StoredEvent = Selectable<EventsTable>;

export interface EventsTables {
  events: EventsTable;
  /** The organizer removed a sale of this user's, who may add no more. */
  eventBans: { eventId: string; userId: string };
}
