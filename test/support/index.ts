export * from './accounts';
export * from './assertions';
export * from './backend';
export * from './client';
export * from './clock';
export * from './database';
export * from './serverProcess';
