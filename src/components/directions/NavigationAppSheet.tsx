export const NavigationAppSheet = (): null => null;
