export * from './ads';
export * from './alerts';
export * from './feedback';
export * from './moderation';
