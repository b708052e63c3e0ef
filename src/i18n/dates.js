/** Dates in the current language and the phone's time zone. Patterns are in the locale files. */
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ar } from 'date-fns/locale/ar';
import { cs } from 'date-fns/locale/cs';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { id } from 'date-fns/locale/id';
import { it } from 'date-fns/locale/it';
import { ko } from 'date-fns/locale/ko';
import { ms } from 'date-fns/locale/ms';
import { pl } from 'date-fns/locale/pl';
import { th } from 'date-fns/locale/th';
import { zhCN } from 'date-fns/locale/zh-CN';

import { MINUTE_MS } from '../constants/time';
import { i18n } from './index';

const DATE_LOCALES = { en: enUS, zh: zhCN, ar, id, cs, fr, pl, es, it, ko, ms, th };
const MAX_AGE_IN_DAYS_MS = 60 * 24 * 60 * MINUTE_MS;

/**
 * @param {Date | number | string} date
 * @param {'time' | 'clockTime' | 'dayMonth' | 'dayMonthTime' | 'weekday' | 'weekdayTime' | 'full' | 'fullTime' | 'month' | 'monthYear' | 'year'} style
 */
export function formatDate(date, style) {
  return format(date, i18n.t(`datePatterns.${style}`), { locale: DATE_LOCALES[i18n.language] });
}

/** Formats the time from `date` to `now` in whole days or, after 60 of them, in whole months. */
export function formatAge(date, now) {
  const unit = now - date < MAX_AGE_IN_DAYS_MS ? 'day' : 'month';
  const locale = DATE_LOCALES[i18n.language];
  return formatDistanceStrict(date, now, { unit, roundingMethod: 'floor', locale });
}
