export * from './estimates';
export * from './markChange';
export * from './orderStops';
export * from './plan';
export * from './refusal';
export * from './routeChange';
export * from './shapes';
