export { systemClock, type Clock } from './clock';
export { createDatabase, openDatabase, siblingDatabaseUrl } from './db/connect';
export { migrate } from './db/migrate';
export type { Database } from './db/tables';
export { createServer, type Server } from './server';
export type { Services } from './services';
export { parseSettings, type Settings } from './settings';

export { findOrCreateUser } from './accounts/users';
export { startSession } from './auth/sessions';
export { loadAddresses } from './geocoding/loadAddresses';
export { storePhoto } from './photos/store';
export { createDetectedSale, createSale, createSales } from './sales/create';
