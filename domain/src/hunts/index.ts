export * from './heat';
export * from './outing';
export * from './shapes';
export * from './totals';
