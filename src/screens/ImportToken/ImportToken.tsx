export const ImportToken = (): null => null;
