import { useEffect, useState } from 'react';

import { getChangeTone } from '../../utils/market/prices';

const TINT_DURATION_MS = 300;

/** Returns `positive` or `negative` briefly after `price` moves, and otherwise null. */
export function useTickTone(symbol, price) {
  const [tick, setTick] = useState({ symbol, price, tone: null });

  if (symbol !== tick.symbol || price !== tick.price) {
    // A recycled list row changes its symbol, which is not a move.
    const hasMoved = symbol === tick.symbol && tick.price !== undefined;
    setTick({ symbol, price, tone: hasMoved ? getChangeTone(price - tick.price) : null });
  }

  useEffect(() => {
    if (!tick.tone) return undefined;
    const timer = setTimeout(() => setTick({ ...tick, tone: null }), TINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tick]);

  return tick.tone;
}
