import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { getReleaseImpact } from '../releases/grouping';
import { HIGH_IMPACT, listEventCurrencies } from '../releases/releases';
import { getDay, shiftDay } from './calendarDays';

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

/** `weekOffset` counts from the current week; `customDays`, `{ firstDay, lastDay }`, overrides it. */
export const DEFAULT_FILTER = {
  weekOffset: 0,
  customDays: null,
  isMyPairsOn: false,
  currencies: [],
  countries: [],
  impacts: [],
  categories: [],
  keyword: '',
};

const LIST_PARAM_NAMES = ['country', 'currency', 'impact', 'category'];
const MAJOR_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'CAD', 'AUD', 'NZD'];

/** An all-day event is stored at 12:00 UTC, which at UTC+14 is two hours into the next day. */
const ALL_DAY_MARGIN_HOURS = 3;

/** Returns `{ firstDay, lastDay }`. A week starts on Sunday, as the trading week does. */
export function getFilterDays({ weekOffset, customDays }, today) {
  const firstDay = shiftDay(getDay(startOfWeek(parseISO(today))), weekOffset * 7);
  return customDays ?? { firstDay, lastDay: shiftDay(firstDay, 6) };
}

export function countActiveFilters(filter) {
  const { customDays, isMyPairsOn, currencies, countries, impacts, categories, keyword } = filter;
  const lists = [currencies, countries, impacts, categories, keyword.trim()];
  return [customDays, isMyPairsOn, ...lists.map(({ length }) => length)].filter(Boolean).length;
}

export const isHighOnly = ({ impacts }) => impacts.length === 1 && impacts[0] === HIGH_IMPACT;

/** Whether `filter` has a value that no chip above the list shows. */
export function hasSheetOnlyFilter(filter) {
  const { countries, impacts, categories, keyword } = filter;
  const lists = [countries, isHighOnly(filter) ? [] : impacts, categories, keyword.trim()];
  return lists.some(({ length }) => length > 0);
}

/** The major currencies, then the others of `instruments` and `selectedCurrencies`; no metals. */
export function listFilterCurrencies(instruments, selectedCurrencies) {
  const currencies = instruments
    .filter(({ group }) => group !== 'metal')
    .flatMap(({ symbol }) => listEventCurrencies([symbol], instruments));
  return [...new Set([...MAJOR_CURRENCIES, ...currencies.sort(), ...selectedCurrencies])];
}

/** Returns the parameters of GET /events. */
export function buildEventParams(filter, { firstDay, lastDay }) {
  return {
    from: parseISO(firstDay).toISOString(),
    to: addHours(parseISO(shiftDay(lastDay, 1)), ALL_DAY_MARGIN_HOURS).toISOString(),
    country: filter.countries,
    currency: filter.currencies.length > 0 ? filter.currencies : undefined,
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
    LIST_PARAM_NAMES.every((name) => !params[name]?.length || params[name].includes(event[name]))
  );
}

/** Whether the complete list for `outer` holds every event of the list for `inner`. */
export function coversEventParams(outer, inner) {
  return (
    !outer.q &&
    (!outer.from || Date.parse(outer.from) <= Date.parse(inner.from)) &&
    (!outer.to || Date.parse(outer.to) >= Date.parse(inner.to)) &&
    (!outer.releaseImpact || outer.releaseImpact <= inner.releaseImpact) &&
    LIST_PARAM_NAMES.every(
      (name) =>
        !outer[name]?.length ||
        (inner[name]?.length > 0 && inner[name].every((value) => outer[name].includes(value))),
    )
  );
}
