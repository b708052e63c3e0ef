import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_REFETCH_DELAY_MS } from '../../../src/services/cache/liveUpdates';
import { updateCalendarFilter } from '../../../src/stores/calendarFilterStore';
import { DEFAULT_FILTER } from '../../../src/utils/calendar/calendarFilter';
import { createEvent } from '../../support/eventFixtures';
import { socketServer } from '../../support/fakeSocket';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
} from '../../support/renderApp';

const PAYROLLS = createEvent();
const RELEASED_PAYROLLS = createEvent({
  actual: '256K',
  surprise: { comparison: 'above', outcome: 'better' },
});
const HOLIDAY = createEvent({
  id: 'holiday',
  time: '2027-01-09T12:00:00Z',
  allDay: true,
  country: 'JP',
  currency: 'JPY',
  title: 'Bank Holiday',
  category: 'holiday',
  impact: 1,
  forecast: null,
  previous: null,
});

const listEventRequests = () => server.history.get.filter(({ url }) => url === '/events');
const serveEvents = (...events) => server.onGet('/events').reply(200, createPage(events));

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function sendChanges(items, truncated = false) {
  await sendSocketEvent('calendar', { items, truncated });
  await advanceTime();
}

beforeEach(() => {
  updateCalendarFilter(DEFAULT_FILTER);
  serveEvents(PAYROLLS, HOLIDAY);
  server.onGet('/events/countries').reply(200, createPage([{ code: 'JP' }, { code: 'US' }]));
  server.onGet('/events/payrolls').reply(200, PAYROLLS);
});

test('a row has one accessibility label', async () => {
  await renderApp('/calendar');

  expect(
    screen.getByLabelText(
      '13:30, United States, Payrolls, High volatility, forecast 160K, previous 212K',
    ),
  ).toBeOnTheScreen();
});

test('a holiday has the Holiday tag and no time', async () => {
  await renderApp('/calendar');

  expect(screen.getByLabelText(/^All day, Japan/)).toHaveTextContent(
    'All dayJPYBank HolidayHoliday',
  );
});

test('an actual appears without a request', async () => {
  await renderApp('/calendar');

  await sendChanges([RELEASED_PAYROLLS]);

  expect(socketServer.rooms).toContain('calendar');
  expect(screen.getByLabelText(/actual 256K.*Better than forecast/)).toBeOnTheScreen();
  expect(listEventRequests()).toHaveLength(1);
});

test.each([
  ['a cancellation', { cancelled: true }],
  ['a move to another week', { time: '2027-01-15T13:30:00Z' }],
])('%s removes the row without a request', async (_, changes) => {
  await renderApp('/calendar');
  server.resetHistory();

  await sendChanges([{ ...PAYROLLS, ...changes }]);

  expect(screen.queryByText('Payrolls')).toBeNull();
  expect(listEventRequests()).toEqual([]);
});

test('a truncated change refetches the list, but not at once', async () => {
  await renderApp('/calendar');
  serveEvents(HOLIDAY);

  await sendChanges([], true);
  expect(screen.getByText('Payrolls')).toBeOnTheScreen();
  await advanceTime(MAX_REFETCH_DELAY_MS);

  expect(screen.queryByText('Payrolls')).toBeNull();
});

test('a cached reply that predates the last actual does not remove it', async () => {
  server.onGet('/events/payrolls').reply(200, PAYROLLS);
  await renderApp('/calendar');
  await sendChanges([RELEASED_PAYROLLS]);

  await press('button', /Payrolls.*actual/);
  await advanceTime();

  expect(screen).toHavePathname('/event/payrolls');
  expect(screen.getByText('256K')).toBeOnTheScreen();
});

test('a keyword list gains an event that the server matches by a synonym', async () => {
  updateCalendarFilter({ keyword: 'NFP' });
  serveEvents();
  await renderApp('/calendar');
  const event = createEvent({ title: 'Non-Farm Payrolls' });
  serveEvents(event);

  await sendChanges([event]);
  await advanceTime(MAX_REFETCH_DELAY_MS);

  expect(screen.getByText('Non-Farm Payrolls')).toBeOnTheScreen();
});

test('offline, a new keyword does not list the unfiltered cached events', async () => {
  await renderApp('/calendar');
  server.onGet('/events').networkError();
  await stopServer();
  await advanceTime(10_000);

  await press('button', 'Filters');
  fireEvent.changeText(screen.getByLabelText('Keyword'), 'cpi');
  await advanceTime(500);
  await press('button', 'Show events');

  expect(screen.queryByTestId('eventRow')).toBeNull();
});

test('a slow reply does not remove a newer actual', async () => {
  server.onGet('/events').reply(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return [200, createPage([PAYROLLS])];
  });
  await renderApp('/calendar');
  serveEvents(RELEASED_PAYROLLS);

  await sendChanges([RELEASED_PAYROLLS]);
  await advanceTime(2000);

  expect(screen.getByText('256K')).toBeOnTheScreen();
});

test('the sheet sends its choices to the server and counts them', async () => {
  await renderApp('/calendar');

  await press('button', 'Filters');
  await press('checkbox', 'High');
  await press('checkbox', 'United States');
  await press('checkbox', 'Inflation');
  fireEvent.changeText(screen.getByLabelText('Keyword'), ' cpi ');
  await advanceTime(500);
  await press('button', 'Show events');

  expect(listEventRequests().at(-1).params).toMatchObject({
    impact: [3],
    country: ['US'],
    category: ['inflation'],
    q: 'cpi',
  });
  expect(screen.getByText('4 filters on')).toBeOnTheScreen();
});

test('the empty state of a filter clears it', async () => {
  updateCalendarFilter({ countries: ['CH'] });
  serveEvents();
  await renderApp('/calendar');
  serveEvents(PAYROLLS);

  await press('button', 'Clear filters');

  expect(screen.getByText('Payrolls')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  server.onGet('/events').timeout();
  await renderApp('/calendar');
  serveEvents(PAYROLLS);

  await press('button', 'Retry');

  expect(screen.getByText('Payrolls')).toBeOnTheScreen();
});

test('a listed event opens even if its own request fails', async () => {
  server.onGet('/events/payrolls').networkError();
  await renderApp('/calendar');

  await press('button', /Payrolls/);

  expect(screen.getByRole('heading', { name: 'Payrolls' })).toBeOnTheScreen();
});
