export const MyListings = (): null => null;
