export const SaleDetail = (): null => null;
