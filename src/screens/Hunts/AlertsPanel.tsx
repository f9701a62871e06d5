export const AlertsPanel = (): null => null;
