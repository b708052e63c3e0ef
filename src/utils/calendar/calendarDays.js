/** Groups events by the phone's day. A day is a `yyyy-MM-dd` string, which sorts as text. */
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { groupReleases } from '../releases/grouping';
import { HIGH_IMPACT } from '../releases/releases';

/** The rows left above the "now" line when the list opens, so that the latest figures show. */
const LEADING_ROW_COUNT = 3;

export const getDay = (time) => lightFormat(time, 'yyyy-MM-dd');
export const shiftDay = (day, dayCount) => getDay(addDays(parseISO(day), dayCount));

/** Returns the event's day on the phone; for an all-day event, the same in every time zone. */
export function getEventDay(event) {
  return event.allDay ? event.time.slice(0, 10) : getDay(Date.parse(event.time));
}

/** Returns the number of high-volatility events by day. */
export function countHighImpactEvents(events) {
  const counts = {};
  for (const event of events.filter(({ impact }) => impact === HIGH_IMPACT)) {
    const day = getEventDay(event);
    counts[day] = (counts[day] ?? 0) + 1;
  }
  return counts;
}

/** All-day events come first, then each release from its lead. A time is shown once. */
function buildDayRows(day, events, now) {
  const allDayEvents = events.filter((event) => event.allDay);
  const releases = groupReleases(events.filter((event) => !event.allDay));
  const timedEvents = releases.flatMap((release) => release.events);
  const rows = [...allDayEvents, ...timedEvents].map((event, index, sortedEvents) => ({
    type: 'event',
    key: event.id,
    day,
    event,
    isLead: releases.some(({ lead }) => lead === event),
    showsTime: index <= allDayEvents.length || event.time !== sortedEvents[index - 1].time,
  }));
  if (day === getDay(now)) {
    const pastCount = timedEvents.filter((event) => Date.parse(event.time) <= now).length;
    rows.splice(allDayEvents.length + pastCount, 0, { type: 'now', key: 'now', day });
  }
  return [{ type: 'day', key: day, day }, ...rows];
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
  // The sticky header covers the list's first row, so the row after it must show its time.
  const timeIndex = rows.findLastIndex(
    (row, index) => row.showsTime && index <= nowIndex - LEADING_ROW_COUNT + 1,
  );
  return Math.max(dayIndex, timeIndex - 1, 0);
}

/** The index of the header of `day` or of the next day with events, or else of the last row. */
export function findDayRowIndex(rows, day) {
  const index = rows.findIndex((row) => row.day >= day);
  return index === -1 ? rows.length - 1 : index;
}
