import { Readable } from 'node:stream';
import type { Database } from '@saturhaul/server';
import { loadAddresses } from '../../server/src/geocoding/loadAddresses';

/** Each line is `number,street,city,region,postcode,lat,lon`. */
export const addAddresses = (db: Database, lines: string[]) =>
  loadAddresses(
    db,
    Readable.from(['number,street,city,region,postcode,lat,lon', ...lines].join('\n')),
  );
