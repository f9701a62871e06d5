export * from './estimates';
export * from './markChange';
export * from './order/orderStops';
export * from './plan';
export * from './refusal';
export * from './routeChange';
export * from './shapes';
export { setStopOrder } from './stops';
