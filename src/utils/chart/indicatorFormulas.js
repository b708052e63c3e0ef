/**
 * Each `advance` function returns an indicator's state after one more candle, and leaves the
 * previous state unchanged, so that a tick can repeat the last step. The state before the first
 * candle is `{}`. A state has `values` from the end of the first period.
 */
const BOLLINGER_DEVIATION_COUNT = 2;

const calculateMean = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

const appendToWindow = (inputs = [], input, period) => [...inputs, input].slice(-period);

/** The exponential average, which starts at its first input. */
function smoothExponentially(average, input, period) {
  const { count = 0, value = input } = average ?? {};
  return { count: count + 1, value: value + ((input - value) * 2) / (period + 1) };
}

/** Wilder's average, which is the plain mean during its first period. */
function smoothByWilder(average, input, period) {
  const { count = 0, value = 0 } = average ?? {};
  return { count: count + 1, value: value + (input - value) / Math.min(count + 1, period) };
}

export function advanceSma(state, { c }, [period]) {
  const closes = appendToWindow(state.closes, c, period);
  return { closes, values: closes.length < period ? null : [calculateMean(closes)] };
}

export function advanceEma(state, { c }, [period]) {
  const average = smoothExponentially(state.average, c, period);
  return { average, values: average.count < period ? null : [average.value] };
}

/** The values are the upper, middle and lower bands. */
export function advanceBollingerBands(state, { c }, [period]) {
  const closes = appendToWindow(state.closes, c, period);
  if (closes.length < period) return { closes, values: null };
  const mean = calculateMean(closes);
  const variance = calculateMean(closes.map((close) => (close - mean) ** 2));
  const distance = BOLLINGER_DEVIATION_COUNT * Math.sqrt(variance);
  return { closes, values: [mean + distance, mean, mean - distance] };
}

export function advanceRsi(state, { c }, [period]) {
  if (state.close === undefined) return { close: c, values: null };
  const gain = smoothByWilder(state.gain, Math.max(c - state.close, 0), period);
  const loss = smoothByWilder(state.loss, Math.max(state.close - c, 0), period);
  const rsi = loss.value === 0 ? 100 : (100 * gain.value) / (gain.value + loss.value);
  return { close: c, gain, loss, values: gain.count < period ? null : [rsi] };
}

/** The values are the MACD line, its signal and their difference. */
export function advanceMacd(state, { c }, [fastPeriod, slowPeriod, signalPeriod]) {
  const fast = smoothExponentially(state.fast, c, fastPeriod);
  const slow = smoothExponentially(state.slow, c, slowPeriod);
  if (slow.count < slowPeriod) return { fast, slow, values: null };
  const macd = fast.value - slow.value;
  const signal = smoothExponentially(state.signal, macd, signalPeriod);
  return { fast, slow, signal, values: [macd, signal.value, macd - signal.value] };
}

export function advanceAtr(state, { h, l, c }, [period]) {
  const { close: previousClose = c } = state;
  const trueRange = Math.max(h, previousClose) - Math.min(l, previousClose);
  const average = smoothByWilder(state.average, trueRange, period);
  return { close: c, average, values: average.count < period ? null : [average.value] };
}
