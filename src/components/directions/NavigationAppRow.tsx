export const NavigationAppRow = (): null => null;
