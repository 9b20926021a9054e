import { createContext, useContext } from 'react';

/** True for the screen behind an open sheet. */
export const IsCoveredContext = createContext(false);

// On Android, a hardware keyboard also focuses every `accessible` view.
const UNFOCUSABLE_PROPS = { tabIndex: -1, accessible: false } as const;

/** Returns the props that take a control out of the tab order while a sheet covers it. */
export function useFocusProps() {
  return useContext(IsCoveredContext) ? UNFOCUSABLE_PROPS : undefined;
}
