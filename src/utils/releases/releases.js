/** Which releases concern which instruments, and the clock around a release. */
import { FRAME_DURATIONS } from '../chart/frames';

export const WINDOW_MINUTES = [5, 15, 60];
export const MEDIUM_IMPACT = 2;
export const HIGH_IMPACT = 3;

/** How long the Dashboard keeps showing a release that is out. */
export const RECENT_RELEASE_MS = 15 * FRAME_DURATIONS.M1;

/** Returns the currencies whose events concern `symbols`, sorted, as `instruments` name them. */
export function listEventCurrencies(symbols, instruments = []) {
  const codes = symbols.flatMap(
    (symbol) =>
      instruments.find((instrument) => instrument.symbol === symbol)?.eventCurrencies ??
      symbol.split('/'),
  );
  return [...new Set(codes)].sort();
}

/** Returns the instruments of `currency`: those in `preferredSymbols` first, in that order. */
export function listCurrencyPairs(instruments, currency, preferredSymbols) {
  const getRank = ({ symbol }) =>
    preferredSymbols.includes(symbol) ? preferredSymbols.indexOf(symbol) : preferredSymbols.length;
  return instruments
    .filter(({ symbol }) => listEventCurrencies([symbol], instruments).includes(currency))
    .sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Returns the event that has just come out, if any, and the next one. `events` are earliest first;
 * of simultaneous ones, one with a forecast is preferred.
 */
export function selectLiveEvents(events, now) {
  const timedEvents = events.filter(({ allDay }) => !allDay);
  const getAge = ({ time }) => now - Date.parse(time);
  const latest = timedEvents.findLast((event) => getAge(event) >= 0);
  const next = timedEvents.find((event) => getAge(event) < 0);
  return [latest && getAge(latest) < RECENT_RELEASE_MS && latest, next]
    .filter(Boolean)
    .map(
      (event) => timedEvents.find(({ time, forecast }) => time === event.time && forecast) ?? event,
    );
}

/** Splits a duration into whole `days` and the rest as a `clock` of hh:mm:ss. */
export function splitCountdown(milliseconds) {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  return {
    days: Math.floor((seconds * 1000) / FRAME_DURATIONS.D1),
    clock: new Date(seconds * 1000).toISOString().slice(11, 19),
  };
}
