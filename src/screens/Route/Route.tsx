export const Route = (): null => null;
