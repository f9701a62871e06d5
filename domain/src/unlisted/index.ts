export * from './dwell';
export * from './frequentPlaces';
export * from './gathering';
export * from './stays';
