import { indexBySymbol } from '../market/symbols';

const MOVER_COUNT = 3;
/** Metals and exotics move further on an ordinary day, and would always rank first. */
const MOVER_GROUPS = ['major', 'minor'];

/** Returns the `dayRanges` with the largest change either way, each with its `instrument`. */
export function listTopMovers(dayRanges, instruments) {
  const instrumentsBySymbol = indexBySymbol(instruments);
  return dayRanges
    .map((range) => ({ ...range, instrument: instrumentsBySymbol.get(range.symbol) }))
    .filter(({ instrument, changePct }) => changePct && MOVER_GROUPS.includes(instrument?.group))
    .sort((first, second) => Math.abs(second.changePct) - Math.abs(first.changePct))
    .slice(0, MOVER_COUNT);
}
