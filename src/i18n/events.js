/** The texts that describe an economic event. */
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getEventDay } from '../utils/calendar/calendarDays';
import { NO_VALUE } from '../utils/market/prices';
import { formatDate } from './dates';
import { getCountryName } from './names';
import { i18n } from './index';

export const FIGURE_NAMES = ['actual', 'forecast', 'previous'];

export function getEventCountryName(country) {
  if (country === 'WW') return i18n.t('calendar.worldwide');
  return country === 'EU' ? i18n.t('calendar.euroArea') : getCountryName(country);
}

/** The phone's offset at `date`, such as "GMT+9". */
export function formatTimeZone(date) {
  return format(date, 'O').replace(/\+0$/, '');
}

export function formatDay(day, now) {
  const date = parseISO(day);
  return formatDate(date, isSameYear(date, now) ? 'weekday' : 'full');
}

/** Both days have their year unless both are in the year of `now`. */
export function formatDayRange(days, now) {
  const dates = [days.firstDay, days.lastDay].map((day) => parseISO(day));
  const style = dates.every((date) => isSameYear(date, now)) ? 'dayMonth' : 'full';
  const [firstDay, lastDay] = dates.map((date) => formatDate(date, style));
  return i18n.t('calendar.customRange', { firstDay, lastDay });
}

export function formatEventTime(event) {
  return event.allDay ? i18n.t('calendar.allDay') : formatDate(event.time, 'time');
}

export function formatEventDate(event, now) {
  const date = formatDay(getEventDay(event), now);
  if (event.allDay) return i18n.t('event.allDayDate', { date });
  const [time, zone] = [formatEventTime(event), formatTimeZone(event.time)];
  return i18n.t('event.dateTime', { date, time, zone });
}

/** Sets a negative figure with a minus sign; the hyphens of a vote such as 1-0-8 stay. */
export function formatFigure(figure) {
  return figure ? figure.replace(/(^|[^\d%])-(?=\d)/g, '$1−') : NO_VALUE;
}

export function describeSurprise({ outcome, comparison }) {
  return i18n.t(`event.surprises.${outcome ?? comparison}`);
}

/** What a screen reader says for an event's row. */
export function describeEvent(event) {
  const figures = FIGURE_NAMES.filter((name) => event[name]).map((name) =>
    i18n.t(`calendar.figureLabels.${name}`, { value: formatFigure(event[name]) }),
  );
  return [
    formatEventTime(event),
    getEventCountryName(event.country),
    event.title,
    i18n.t(`calendar.impactLabels.${event.impact}`),
    ...figures,
    ...(event.surprise ? [describeSurprise(event.surprise)] : []),
  ].join(', ');
}
