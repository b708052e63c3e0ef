import { createPage } from './fixtures';

export const REACTION = {
  eventId: 'december',
  time: '2026-12-04T13:30:00Z',
  actual: '256K',
  forecast: '170K',
  surprise: { comparison: 'above', outcome: 'better' },
  movePips: { 5: -12.4, 15: -28.1, 60: null },
  rangePips: { 5: 36.6, 15: 38.4, 60: null },
  peakSpreadPips: 6.5,
  simultaneousEvents: [],
};

function createWindow(medianMovePips, medianRangePips, lowerCount, continuation) {
  return {
    sampleSize: 7,
    medianMovePips,
    medianRangePips,
    aboveForecast: { sampleSize: 7, higherCount: 7 - lowerCount, lowerCount },
    belowForecast: { sampleSize: 0, higherCount: 0, lowerCount: 0 },
    continuation,
  };
}

export function createPairSummary(symbol, medianPeakPips) {
  return {
    symbol,
    windows: {
      5: createWindow(13, 31, 2, null),
      15: createWindow(26, 38, 6, { sampleSize: 7, count: 4 }),
      60: createWindow(39, 52, 4, { sampleSize: 7, count: 5 }),
    },
    spread: {
      sampleSize: 7,
      usualPips: 0.9,
      medianPeakPips,
      maxPeakPips: 12,
      recoveryMinutes: 3,
      recoverySampleSize: 7,
    },
  };
}

export const REACTION_HISTORY = { ...createPage([REACTION]), ...createPairSummary('EUR/USD', 6.5) };
