export const Driving = (): null => null;
