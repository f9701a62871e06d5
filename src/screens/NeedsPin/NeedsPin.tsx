export const NeedsPin = (): null => null;
