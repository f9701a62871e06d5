export const Finder = (): null => null;
