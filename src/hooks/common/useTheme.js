import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** @returns {{colors: Record<string, string>, scheme: 'dark' | 'light', script: string, isRightToLeft: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}
