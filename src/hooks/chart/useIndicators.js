import { useMemo } from 'react';

import { useChartStore } from '../../stores/chartStore';
import {
  BLOCK_SIZE,
  createCalculator,
  getIndicatorName,
  getWarmUpCount,
  INDICATOR_KINDS,
} from '../../utils/chart/indicators';

export const INDICATOR_TONES = {
  average1: 'seriesBlue',
  average2: 'seriesPurple',
  average3: 'seriesOrange',
  bollinger: 'textSecondary',
  pivots: 'seriesOrange',
  previousDay: 'seriesBlue',
  rsi: 'seriesPurple',
  macd: 'seriesBlue',
  atr: 'seriesOrange',
};

/**
 * The enabled indicators of `history`, as `overlays` on the price and `panes` below it, each with
 * `getValues(series, index)`. `lookbackCount` is how many earlier candles a value can need.
 */
export function useIndicators({ history, originIndex, isComplete }) {
  const settings = useChartStore((state) => state.indicators);
  return useMemo(() => {
    const indicators = Object.entries(settings)
      .filter(([, { isEnabled, kind }]) => isEnabled && kind in INDICATOR_KINDS)
      .map(([id, indicator]) => ({
        ...indicator,
        id,
        name: getIndicatorName(indicator),
        tone: INDICATOR_TONES[id],
        getValues: createCalculator(indicator, { originIndex, isComplete }),
      }));
    return {
      overlays: indicators.filter(({ kind }) => !INDICATOR_KINDS[kind].hasPane),
      panes: indicators.filter(({ kind }) => INDICATOR_KINDS[kind].hasPane),
      lookbackCount: BLOCK_SIZE + Math.max(0, ...indicators.map(getWarmUpCount)),
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A calculator caches one `history`.
  }, [settings, history, originIndex, isComplete]);
}
