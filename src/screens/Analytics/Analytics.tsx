export const Analytics = (): null => null;
