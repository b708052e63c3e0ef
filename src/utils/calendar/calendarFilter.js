import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { getReleaseImpact } from '../releases/grouping';
import { getDay, shiftDay } from './calendarDays';

export const QUICK_RANGES = ['today', 'tomorrow', 'thisWeek', 'nextWeek', 'lastWeek'];
export const CUSTOM_RANGE = 'custom';
export const IMPACTS = [3, 2, 1];
export const EVENT_CATEGORIES = [
  'central_bank',
  'employment',
  'inflation',
  'growth',
  'business',
  'consumer',
  'housing',
  'trade',
  'credit',
  'government',
  'energy',
  'speech',
  'holiday',
  'other',
];

/** `customDays` is the `{ firstDay, lastDay }` of the custom range. */
export const DEFAULT_FILTER = {
  range: 'thisWeek',
  customDays: null,
  countries: [],
  impacts: [],
  categories: [],
  keyword: '',
};

const WEEK_OFFSETS = { lastWeek: -7, thisWeek: 0, nextWeek: 7 };

/** An all-day event is stored at 12:00 UTC, which at UTC+14 is two hours into the next day. */
const ALL_DAY_MARGIN_HOURS = 3;

/** Returns `{ firstDay, lastDay }`. A week starts on Sunday, as the trading week does. */
export function getFilterDays({ range, customDays }, today) {
  if (range === CUSTOM_RANGE) return customDays;
  if (range in WEEK_OFFSETS) {
    const firstDay = shiftDay(getDay(startOfWeek(parseISO(today))), WEEK_OFFSETS[range]);
    return { firstDay, lastDay: shiftDay(firstDay, 6) };
  }
  const day = range === 'tomorrow' ? shiftDay(today, 1) : today;
  return { firstDay: day, lastDay: day };
}

export function countActiveFilters({ range, countries, impacts, categories, keyword }) {
  const lengths = [countries, impacts, categories, keyword.trim()].map(({ length }) => length);
  return [range === CUSTOM_RANGE, ...lengths].filter(Boolean).length;
}

/** Returns the parameters of GET /events. */
export function buildEventParams(filter, { firstDay, lastDay }) {
  return {
    from: parseISO(firstDay).toISOString(),
    to: addHours(parseISO(shiftDay(lastDay, 1)), ALL_DAY_MARGIN_HOURS).toISOString(),
    country: filter.countries,
    impact: filter.impacts,
    category: filter.categories,
    q: filter.keyword.trim() || undefined,
  };
}

/** Whether `event` passes every filter of `params` except the keyword, which the server applies. */
export function matchesEventParams(event, params) {
  const time = Date.parse(event.time);
  return (
    !event.cancelled &&
    (!params.from || time >= Date.parse(params.from)) &&
    (!params.to || time < Date.parse(params.to)) &&
    (!params.releaseImpact || getReleaseImpact(event) >= params.releaseImpact) &&
    ['country', 'currency', 'impact', 'category'].every(
      (name) => !params[name]?.length || params[name].includes(event[name]),
    )
  );
}
