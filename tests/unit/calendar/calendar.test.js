import { formatFigure } from '../../../src/i18n/events';
import { buildCalendarRows, findInitialRowIndex } from '../../../src/utils/calendar/calendarDays';
import { getFilterDays } from '../../../src/utils/calendar/calendarFilter';
import { createEvent } from '../../support/eventFixtures';
import { NOW } from '../../support/fixtures';

const WEEK = { firstDay: '2027-01-03', lastDay: '2027-01-09' };

function createRows(...times) {
  const events = times.map((time) => createEvent({ id: time, time: `2027-01-${time}:00:00Z` }));
  return buildCalendarRows(events, WEEK, NOW);
}

test.each([
  ['today', '2026-12-31', '2026-12-31'],
  ['tomorrow', '2027-01-01', '2027-01-01'],
  ['thisWeek', '2026-12-27', '2027-01-02'],
  ['nextWeek', '2027-01-03', '2027-01-09'],
  ['lastWeek', '2026-12-20', '2026-12-26'],
])('on 31 December the range %s is %s to %s', (range, firstDay, lastDay) => {
  expect(getFilterDays({ range }, '2026-12-31')).toEqual({ firstDay, lastDay });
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
  [['08T01', '08T02', '08T03', '08T04', '08T05', '08T06'], '08T02'],
  [['04T09', '05T09'], '2027-01-04'],
])('a list of %j opens at %s', (times, expectedKey) => {
  const rows = createRows(...times);

  expect(rows[findInitialRowIndex(rows, NOW)].key).toBe(expectedKey);
});

test.each([
  ['-0.4%', '−0.4%'],
  ['¥-12B', '¥−12B'],
  ['1-2-6', '1-2-6'],
  [null, '–'],
])('the figure %s is shown as %s', (figure, expectedText) => {
  expect(formatFigure(figure)).toBe(expectedText);
});
