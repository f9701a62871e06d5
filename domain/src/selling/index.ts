export * from './audience';
export * from './event';
export * from './outline';
export * from './sign';
