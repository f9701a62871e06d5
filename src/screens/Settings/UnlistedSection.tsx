export const UnlistedSection = (): null => null;
