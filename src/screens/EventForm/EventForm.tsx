export const EventForm = (): null => null;
