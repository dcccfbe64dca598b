import { createContext, useContext } from 'react';

export const DaySheetContext = createContext(null);

/** Returns `openDay(habitId, day)`, which shows Day Detail. */
export const useOpenDay = () => useContext(DaySheetContext);
