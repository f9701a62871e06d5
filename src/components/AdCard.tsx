export const AdCard = (): null => null;
