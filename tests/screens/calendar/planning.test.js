import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useCalendarFilterStore } from '../../../src/stores/calendarFilterStore';
import { createEvent } from '../../support/eventFixtures';
import { createPage } from '../../support/fixtures';
import { advanceTime, press, renderApp, server, stopServer } from '../../support/renderApp';

const PAYROLLS = createEvent();
const RATE_DECISION = createEvent({ id: 'rate', title: 'Rate', time: '2027-01-08T19:00:00Z' });
const SPEECH = createEvent({ id: 'speech', title: 'Speech', impact: 1, currency: 'EUR' });

const listRequests = (path) => server.history.get.filter(({ url }) => url === path);
const getLastParams = () => listRequests('/events').at(-1).params;

async function goOffline() {
  server.onGet('/events').networkError();
  await stopServer();
  await advanceTime(10_000);
}

beforeEach(() => {
  server.onGet('/events').reply(200, createPage([PAYROLLS, SPEECH, RATE_DECISION]));
});

describe('the day strip', () => {
  test('counts the high-volatility events of all pages', async () => {
    const lowEvents = Array.from({ length: 60 }, (_, index) => ({
      ...SPEECH,
      id: `low${index}`,
      time: '2027-01-08T15:00:00Z',
      release: null,
    }));
    server
      .onGet('/events')
      .reply(({ params }) => [
        200,
        params.cursor ? createPage([RATE_DECISION]) : createPage([PAYROLLS, ...lowEvents], 'next'),
      ]);

    await renderApp('/calendar');
    await advanceTime();

    expect(screen.getByLabelText('Fri 8 Jan, high-volatility events: 2')).toBeChecked();
  });

  test('a swipe to the left opens the next week', async () => {
    await renderApp('/calendar');

    act(() => fireGestureHandler(getByGestureTestId('weekSwipe'), [{ translationX: -80 }]));
    await advanceTime();

    expect(getLastParams().from).toBe('2027-01-10T00:00:00.000Z');
  });

  test('Today returns from an earlier week', async () => {
    await renderApp('/calendar');
    await press('Previous week');

    await press('Today');

    expect(screen.getByLabelText(/^Fri 8 Jan, high/)).toBeChecked();
  });
});

describe('the chips', () => {
  test('High requests only high-volatility events', async () => {
    await renderApp('/calendar');

    await press('High', 'switch');

    expect(getLastParams().impact).toEqual([3]);
  });

  test('My pairs requests the currencies of the portfolios', async () => {
    const portfolio = { id: 'asia', name: 'Asia', symbols: ['USD/JPY'] };
    server.onGet('/portfolios').reply(200, createPage([portfolio]));
    await renderApp('/calendar', { signedIn: true });

    await press('My pairs', 'switch');

    expect(getLastParams().currency).toEqual(['JPY', 'USD']);
  });

  test('a currency replaces My pairs', async () => {
    await renderApp('/calendar');
    await press('My pairs', 'switch');

    await press('Currency');
    await press('EUR', 'checkbox');

    expect(getLastParams().currency).toEqual(['EUR']);
  });
});

test('the typical moves of the high rows take one request', async () => {
  const move = { eventId: 'payrolls', symbol: 'EUR/USD', pips: 35.6, sampleSize: 12 };
  server.onGet('/typical-moves').reply(200, createPage([move]));

  await renderApp('/calendar');
  await advanceTime();

  expect(screen.getByText('Typically 36 pips')).toBeOnTheScreen();
  expect(listRequests('/typical-moves').map(({ params }) => params.eventId)).toEqual([
    ['payrolls', 'rate'],
  ]);
});

test('only a future row has a bell', async () => {
  await renderApp('/calendar');

  expect(screen.getAllByLabelText(/^Remind me/)).toEqual([
    screen.getByLabelText('Remind me, Rate'),
  ]);
});

describe('offline', () => {
  test('a filter is applied to the cached week', async () => {
    await renderApp('/calendar');
    await goOffline();

    await press('High', 'switch');

    expect(screen.getAllByTestId('eventRow')).toHaveLength(2);
  });

  test('a week of which only the high events are cached is reported as not stored', async () => {
    useCalendarFilterStore.setState({ impacts: [3] });
    server.onGet('/events').reply(200, createPage([PAYROLLS]));
    await renderApp('/calendar');
    await goOffline();

    await press('High', 'switch');

    expect(screen.getByText('Not stored on this phone')).toBeOnTheScreen();
    expect(screen.queryByTestId('eventRow')).toBeNull();
  });
});

test.each([
  ['tomorrow', '2027-01-03'],
  ['nextWeek', '2027-01-10'],
  ['lastWeek', '2026-12-27'],
  ['custom', '2026-03-02'],
])('a version 0 filter with the range %s opens at %s', async (range, expectedDay) => {
  const customDays = { firstDay: '2026-03-02', lastDay: '2026-03-04' };
  const state = { range, customDays, countries: ['US'], impacts: [3], categories: [], keyword: '' };
  await AsyncStorage.setItem('calendarFilter', JSON.stringify({ state, version: 0 }));
  await useCalendarFilterStore.persist.rehydrate();

  await renderApp('/calendar');

  expect(getLastParams()).toMatchObject({
    from: `${expectedDay}T00:00:00.000Z`,
    country: ['US'],
    impact: [3],
  });
});
