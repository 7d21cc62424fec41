import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** Whether the lock screen currently covers the journal. */
export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}
