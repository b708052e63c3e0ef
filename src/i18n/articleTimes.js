import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDate } from './dates';
import { i18n } from './index';

/** "2 min ago" within the hour, then the time of day, "Yesterday", or the date. */
export function formatArticleAge(time, now) {
  const minutes = differenceInMinutes(now, time);
  const days = differenceInCalendarDays(now, time);
  if (minutes < 1) return i18n.t('news.age.now');
  if (minutes < 60) return i18n.t('news.age.minutes', { value: minutes });
  if (days === 0) return formatDate(time, 'time');
  if (days === 1) return i18n.t('news.age.yesterday');
  return formatDate(time, isSameYear(now, time) ? 'dayMonth' : 'full');
}

/** "2m" or "3h" within a day, then the date. */
export function formatShortArticleAge(time, now) {
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) return i18n.t('news.age.shortNow');
  if (hours < 1) return i18n.t('news.age.shortMinutes', { value: minutes });
  if (hours < 24) return i18n.t('news.age.shortHours', { value: hours });
  return formatDate(time, 'dayMonth');
}
