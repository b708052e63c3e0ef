const STEP_PRICE_RATIO = 0.001;
const STEP_MULTIPLES = [-5, -1, 1, 5];

/** Returns the round number of pips nearest to 0.1% of `bid`: 10 for EUR/USD, hundreds for gold. */
export function getPipStep(bid, instrument) {
  const pips = Math.max((bid * STEP_PRICE_RATIO) / Number(instrument.pipSize), 1);
  const magnitude = 10 ** Math.floor(Math.log10(pips));
  const getError = (step) => Math.abs(step - pips);
  return [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .reduce((best, step) => (getError(step) < getError(best) ? step : best));
}

export function listPipPresets(bid, instrument) {
  return STEP_MULTIPLES.map((multiple) => multiple * getPipStep(bid, instrument));
}
