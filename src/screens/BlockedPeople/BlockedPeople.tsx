export const BlockedPeople = (): null => null;
