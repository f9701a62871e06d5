import type { Migration } from 'kysely';
import * as accounts from './0001-accounts';
import * as sales from './0002-sales';
import * as plan from './0003-plan';
import * as billing from './0004-billing';
import * as community from './0005-community';
import * as geocoding from './0006-geocoding';
import * as imports from './0007-imports';
import * as events from './0008-events';
import * as hunts from './0009-hunts';
import * as unlisted from './0010-unlisted';

/** They run in name order. A released migration never changes; add another. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-sales': sales,
  '0003-plan': plan,
  '0004-billing': billing,
  '0005-community': community,
  '0006-geocoding': geocoding,
  '0007-imports': imports,
  '0008-events': events,
  '0009-hunts': hunts,
  '0010-unlisted': unlisted,
};
