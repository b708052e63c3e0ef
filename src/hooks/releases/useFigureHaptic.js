import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { playAttentionHaptic } from '../../services/shell/feedback';

/** Plays a haptic when one of `events` receives its actual while the screen is focused. */
export function useFigureHaptic(events) {
  const isFocused = useIsFocused();
  const pendingIds = useRef([]);
  useEffect(() => {
    const hasNewFigure = events.some(({ id, actual }) => actual && pendingIds.current.includes(id));
    if (hasNewFigure && isFocused) playAttentionHaptic();
    pendingIds.current = events.filter(({ actual }) => !actual).map(({ id }) => id);
  }, [events, isFocused]);
}
