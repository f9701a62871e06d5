export * from './storedSale';
export * from './viewSale';
