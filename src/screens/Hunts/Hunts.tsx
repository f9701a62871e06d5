export const Hunts = (): null => null;
