export const SaleForm = (): null => null;
