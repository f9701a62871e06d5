export const SharedRoute = (): null => null;
