/** Which releases concern which instruments, and the clock around a release. */
import { MINUTE_MS } from '../../constants/time';
import { FRAME_DURATIONS } from '../chart/frames';
import { indexBySymbol } from '../market/symbols';

export const WINDOW_MINUTES = [5, 15, 60];
export const DEFAULT_WINDOW_MINUTES = 15;
export const MEDIUM_IMPACT = 2;
export const HIGH_IMPACT = 3;

/** How long the Dashboard keeps showing a release that is out. */
export const RECENT_RELEASE_MS = 15 * FRAME_DURATIONS.M1;

/** The server has stored a candle's close this long after the candle ends. */
export const STORAGE_DELAY_MS = 4000;

const RELATED_ARTICLE_COUNT = 3;

export function getMinuteStart(time) {
  return Math.floor(Date.parse(time) / MINUTE_MS) * MINUTE_MS;
}

const getEventCurrencies = ({ symbol, eventCurrencies }) => eventCurrencies ?? symbol.split('/');

/** Returns the currencies whose events concern `symbols`, sorted, as `instruments` name them. */
export function listEventCurrencies(symbols, instruments = []) {
  const instrumentsBySymbol = indexBySymbol(instruments);
  const codes = symbols.flatMap((symbol) =>
    getEventCurrencies(instrumentsBySymbol.get(symbol) ?? { symbol }),
  );
  return [...new Set(codes)].sort();
}

/** Returns the instruments of `currency`: those in `preferredSymbols` first, in that order. */
export function listCurrencyPairs(instruments, currency, preferredSymbols) {
  const getRank = ({ symbol }) =>
    preferredSymbols.includes(symbol) ? preferredSymbols.indexOf(symbol) : preferredSymbols.length;
  return instruments
    .filter((instrument) => getEventCurrencies(instrument).includes(currency))
    .sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Returns the releases of two minutes: the one that has just passed, if any, and the next, in
 * which one of `currencies` has a release. Other currencies follow those of `currencies`.
 */
export function selectLiveReleases(releases, currencies, now) {
  const timedReleases = releases.filter(({ lead }) => !lead.allDay);
  const ownReleases = timedReleases.filter(({ currency }) => currencies.includes(currency));
  const getAge = ({ time }) => now - Date.parse(time);
  const latest = ownReleases.findLast((release) => getAge(release) >= 0);
  const next = ownReleases.find((release) => getAge(release) < 0);
  const shownReleases = [latest && getAge(latest) < RECENT_RELEASE_MS && latest, next];
  const minutes = new Set(shownReleases.filter(Boolean).map(({ time }) => getMinuteStart(time)));
  return [...minutes].flatMap((minute) =>
    [...new Set([...ownReleases, ...timedReleases])].filter(
      ({ time }) => getMinuteStart(time) === minute,
    ),
  );
}

/** Returns a row for each pair that has moves after `minutes`, by typical move ÷ peak spread. */
export function rankPairs(summaries, minutes) {
  return summaries
    .filter(({ windows }) => windows[minutes].sampleSize > 0)
    .map(({ symbol, windows, spread }) => {
      const { medianMovePips: movePips, sampleSize, continuation } = windows[minutes];
      const { medianPeakPips: spreadPips, sampleSize: spreadSampleSize } = spread;
      const ratio = spreadPips > 0 ? movePips / spreadPips : null;
      return { symbol, movePips, spreadPips, ratio, continuation, sampleSize, spreadSampleSize };
    })
    .sort((first, second) => (second.ratio ?? -1) - (first.ratio ?? -1));
}

/** Returns the first few `articles`, preferring those that share most words with the event's title. */
export function selectRelatedArticles(articles, { title }) {
  const splitWords = (text) => text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const titleWords = splitWords(title);
  const countMatches = ({ headline }) =>
    splitWords(headline).filter((word) => titleWords.includes(word)).length;
  return [...articles]
    .sort((first, second) => countMatches(second) - countMatches(first))
    .slice(0, RELATED_ARTICLE_COUNT);
}

/** Splits a duration into whole `days` and the rest, as `hours` and as a `clock` of [hh:]mm:ss. */
export function splitCountdown(milliseconds) {
  const duration = new Date(Math.max(0, Math.ceil(milliseconds / 1000)) * 1000);
  const hours = duration.getUTCHours();
  return {
    days: Math.floor(duration.getTime() / FRAME_DURATIONS.D1),
    hours,
    clock: duration.toISOString().slice(hours > 0 ? 11 : 14, 19),
  };
}
