/** Dates in the current language and the phone's time zone. The locale files hold the patterns. */
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';

import { MINUTE_MS } from '../constants/time';
import { i18n } from './index';

const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_AGE_IN_DAYS = 60;
const DAYS_PER_MONTH = 30;

const getDateName = (unit, form, index) => i18n.t(`dateNames.${unit}.${form}`).split(',')[index];

/** date-fns has a locale for each language, but with parsers and phrases that the app never uses. */
const DATE_LOCALE = {
  ...enUS,
  localize: {
    ...enUS.localize,
    month: (index, { width, context }) =>
      getDateName('months', context === 'standalone' ? context : width, index),
    day: (index, { width }) => getDateName('weekdays', width, index),
  },
};

/**
 * @param {Date | number | string} date
 * @param {'time' | 'clockTime' | 'dayMonth' | 'dayMonthTime' | 'weekday' | 'weekdayTime' | 'full' | 'fullTime' | 'month' | 'monthYear' | 'year'} style
 */
export function formatDate(date, style) {
  return format(date, i18n.t(`datePatterns.${style}`), { locale: DATE_LOCALE });
}

/** Formats the time from `date` to `now` in whole days or, after 60 of them, in whole months. */
export function formatAge(date, now) {
  const dayCount = Math.floor(Math.abs(now - date) / DAY_MS);
  return dayCount < MAX_AGE_IN_DAYS
    ? i18n.t('durations.days', { count: dayCount })
    : i18n.t('durations.months', { count: Math.floor(dayCount / DAYS_PER_MONTH) });
}
