import { createContext, type Dispatch, type SetStateAction } from 'react';

export const InSheetContext = createContext(false);

/** The ids of the open sheets, lowest first. */
export const OpenSheetsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => {},
]);
