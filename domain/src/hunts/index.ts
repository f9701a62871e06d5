export * from './heatmap';
export * from './segment';
export * from './shapes';
export * from './totals';
