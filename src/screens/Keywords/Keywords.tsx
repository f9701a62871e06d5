export const Keywords = (): null => null;
