import type { Kysely } from 'kysely';
import type { AccountsTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { CommunityTables } from '../community/tables';
import type { EventsTables } from '../events/tables';
import type { GeocodingTables } from '../geocoding/tables';
import type { HuntsTables } from '../hunts/tables';
import type { ImportsTables } from '../imports/tables';
import type { PhotosTables } from '../photos/tables';
import type { PlanTables } from '../plan/tables';
import type { SalesTables } from '../sales/tables';
import type { StatsTables } from '../stats/tables';
import type { UnlistedTables } from '../unlisted/tables';

export type Tables = AccountsTables &
  AuthTables &
  PhotosTables &
  SalesTables &
  StatsTables &
  PlanTables &
  BillingTables &
  CommunityTables &
  GeocodingTables &
  ImportsTables &
  EventsTables &
  HuntsTables &
  UnlistedTables;

export type Database = Kysely<Tables>;
