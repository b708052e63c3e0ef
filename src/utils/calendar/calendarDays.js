/** Groups events by the phone's day. A day is a `yyyy-MM-dd` string, which sorts as text. */
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The rows left above the "now" line when the list opens, so that the latest figures show. */
const LEADING_ROW_COUNT = 5;

export const getDay = (time) => lightFormat(time, 'yyyy-MM-dd');
export const shiftDay = (day, dayCount) => getDay(addDays(parseISO(day), dayCount));

/** Returns the event's day on the phone; for an all-day event, the same in every time zone. */
export function getEventDay(event) {
  return event.allDay ? event.time.slice(0, 10) : getDay(Date.parse(event.time));
}

function buildDayRows(day, events, now) {
  const allDayEvents = events.filter((event) => event.allDay);
  const timedEvents = events.filter((event) => !event.allDay);
  const rows = [...allDayEvents, ...timedEvents].map((event) => ({
    type: 'event',
    key: event.id,
    event,
  }));
  if (day === getDay(now)) {
    const pastCount = timedEvents.filter((event) => Date.parse(event.time) <= now).length;
    rows.splice(allDayEvents.length + pastCount, 0, { type: 'now', key: 'now' });
  }
  const cardRows = rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
    hasDivider: row.type === 'event' && rows[index - 1]?.type === 'event',
  }));
  return [{ type: 'day', key: day, day }, ...cardRows];
}

/** Returns the `day`, `event` and `now` rows for `events`, sorted by time, within the given days. */
export function buildCalendarRows(events, { firstDay, lastDay }, now) {
  const eventsByDay = {};
  for (const event of events) {
    const day = getEventDay(event);
    if (day >= firstDay && day <= lastDay) (eventsByDay[day] ??= []).push(event);
  }
  return Object.keys(eventsByDay)
    .sort()
    .flatMap((day) => buildDayRows(day, eventsByDay[day], now));
}

/** The index of the row at which the list opens: shortly before now, or the next day with events. */
export function findInitialRowIndex(rows, now) {
  const today = getDay(now);
  const dayIndex = rows.findIndex((row) => row.type === 'day' && row.day >= today);
  const nowIndex = rows.findIndex((row) => row.type === 'now');
  return Math.max(dayIndex, nowIndex - LEADING_ROW_COUNT, 0);
}
