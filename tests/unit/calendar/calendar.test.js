import { formatDayRange, formatFigure } from '../../../src/i18n/events';
import {
  buildCalendarRows,
  findDayRowIndex,
  findInitialRowIndex,
} from '../../../src/utils/calendar/calendarDays';
import { coversEventParams, getFilterDays } from '../../../src/utils/calendar/calendarFilter';
import { createEvent, createRelease } from '../../support/eventFixtures';
import { NOW } from '../../support/fixtures';

const WEEK = { firstDay: '2027-01-03', lastDay: '2027-01-09' };

function createRows(...times) {
  const events = times.map((time) => createEvent({ id: time, time: `2027-01-${time}:00:00Z` }));
  return buildCalendarRows(events, WEEK, NOW);
}

test.each([
  [0, '2026-12-27', '2027-01-02'],
  [1, '2027-01-03', '2027-01-09'],
  [-1, '2026-12-20', '2026-12-26'],
])('on 31 December the week at offset %d is %s to %s', (weekOffset, firstDay, lastDay) => {
  expect(getFilterDays({ weekOffset }, '2026-12-31')).toEqual({ firstDay, lastDay });
});

test.each([
  ['2027-01-04', '2027-02-01', '4 Jan – 1 Feb'],
  ['2026-01-04', '2027-01-04', '4 Jan 2026 – 4 Jan 2027'],
])('the range from %s to %s is shown as %s', (firstDay, lastDay, expectedText) => {
  expect(formatDayRange({ firstDay, lastDay }, NOW)).toBe(expectedText);
});

test.each([
  [{}, { impact: [3] }, true],
  [{ impact: [3, 2] }, { impact: [3] }, true],
  [{ impact: [3] }, { impact: [] }, false],
  [{ releaseImpact: 3 }, {}, false],
  [{ q: 'cpi' }, {}, false],
  [{ from: '2027-01-04' }, {}, false],
  [{ to: '2027-01-09' }, {}, false],
])('a week with %j covers the week with %j: %s', (outer, inner, expected) => {
  const week = { from: '2027-01-03', to: '2027-01-10' };

  expect(coversEventParams({ ...week, ...outer }, { ...week, ...inner })).toBe(expected);
});

test('a release starts with its lead, which alone shows the time', () => {
  const events = createRelease([{ id: 'payrolls' }, { id: 'unemployment' }]).reverse();

  expect(buildCalendarRows(events, WEEK, NOW).slice(1, 3)).toMatchObject([
    { key: 'payrolls', isLead: true, showsTime: true },
    { key: 'unemployment', isLead: false, showsTime: false },
  ]);
});

test.each([
  ['2027-01-05', '2027-01-05'],
  ['2027-01-06', '2027-01-07'],
  ['2027-01-09', '07T09'],
])('selecting %s scrolls to the row %s', (day, expectedKey) => {
  const rows = createRows('04T09', '05T09', '07T09');

  expect(rows[findDayRowIndex(rows, day)].key).toBe(expectedKey);
});

test('the now line is between the past and the coming events of today', () => {
  const rows = createRows('07T09', '08T13', '08T15');

  expect(rows.map((row) => row.key)).toEqual([
    '2027-01-07',
    '07T09',
    '2027-01-08',
    '08T13',
    'now',
    '08T15',
  ]);
});

test('an all-day event comes first in its day', () => {
  const events = [
    createEvent({ time: '2027-01-07T07:00:00Z' }),
    createEvent({ id: 'holiday', time: '2027-01-07T12:00:00Z', allDay: true }),
  ];

  expect(buildCalendarRows(events, WEEK, NOW)[1].key).toBe('holiday');
});

test('an event after the last day is excluded', () => {
  expect(createRows('10T01')).toEqual([]);
});

test.each([
  [['07T09', '08T13'], '2027-01-08'],
  [['07T09', '09T09'], '2027-01-09'],
  [['08T01', '08T02', '08T03', '08T04', '08T05', '08T06'], '08T04'],
  [['04T09', '05T09'], '2027-01-04'],
])('a list of %j opens at %s', (times, expectedKey) => {
  const rows = createRows(...times);

  expect(rows[findInitialRowIndex(rows, NOW)].key).toBe(expectedKey);
});

test('a list opens above the first event of a minute, not among its events', () => {
  const earlyEvents = ['01', '02'].map((hour) =>
    createEvent({ id: hour, time: `2027-01-08T${hour}:00:00Z` }),
  );
  const release = createRelease([...'abcdefgh'].map((id) => ({ id })));
  const rows = buildCalendarRows([...earlyEvents, ...release], WEEK, NOW);

  expect(rows[findInitialRowIndex(rows, NOW)].key).toBe('02');
});

test.each([
  ['-0.4%', '−0.4%'],
  ['¥-12B', '¥−12B'],
  ['1-2-6', '1-2-6'],
  [null, '–'],
])('the figure %s is shown as %s', (figure, expectedText) => {
  expect(formatFigure(figure)).toBe(expectedText);
});
