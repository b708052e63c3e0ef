import { useContext } from 'react';

import { ThemeContext } from '../../stores/themeContext';

/** @returns {{colors: Record<string, string>, scheme: 'dark' | 'light', script: string, isRightToLeft: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}
