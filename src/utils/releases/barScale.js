/** The value axis of the bar charts of figures and moves. */
const MULTIPLIERS = { K: 1e3, M: 1e6, B: 1e9, T: 1e12 };
const FIGURE_PATTERN = /^[^\d.−-]*([−-]?)[^\d.]*(\d*\.?\d+) ?([KMBT%]?)$/;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];
const TICK_INTERVAL_COUNT = 4;
/** Values that differ by less than this share of their size would draw equal bars from zero. */
const MIN_RELATIVE_RANGE = 0.25;

/** Returns `{ value, suffix }`, or null for a figure that is no single number, such as a vote. */
export function parseFigure(figure) {
  const digits = figure?.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.');
  const match = FIGURE_PATTERN.exec(digits ?? '');
  if (!match) return null;
  const [, sign, number, suffix] = match;
  return { value: (sign ? -1 : 1) * Number(number) * (MULTIPLIERS[suffix] ?? 1), suffix };
}

export function formatTick(value, suffix = '') {
  const number = Number((value / (MULTIPLIERS[suffix] ?? 1)).toPrecision(6));
  return number === 0 ? '0' : `${number}${suffix}`.replace('-', '−');
}

/** Returns the `low` and `high` ends, the `baseline` of the bars and round `ticks` for `values`. */
export function createBarScale(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const isNarrow = min > 0 && max > min && (max - min) / max < MIN_RELATIVE_RANGE;
  const start = isNarrow ? min - (max - min) / 4 : Math.min(0, min);
  const end = Math.max(0, max);
  const minStep = (end - start || 1) / TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= minStep);
  const low = isNarrow ? Math.floor(start / step) * step : start;
  const high = end > low ? end : low + step;
  const firstIndex = Math.ceil(low / step - 1e-9);
  const ticks = Array.from(
    { length: Math.floor(high / step + 1e-9) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { low, high, baseline: Math.max(0, low), ticks };
}
