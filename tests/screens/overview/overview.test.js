import { screen } from 'expo-router/testing-library';

import { createPage } from '../../support/fixtures';
import { createDayRange, createDayRangePage } from '../../support/overviewFixtures';
import { advanceTime, closeApp, press, renderApp, server, type } from '../../support/renderApp';

const FED = {
  currency: 'USD',
  rate: 3.25,
  lastChange: { points: 0.75, time: '2026-09-21T12:00:00Z' },
  nextMeeting: '2027-03-17T12:00:00Z',
  eventId: 'event-1',
};

const renderOverview = () => renderApp('/markets', { settings: { marketsTab: 'overview' } });
const listSymbols = () =>
  screen.queryAllByText(/^[A-Z]{3}\/[A-Z]{3}$/).map((text) => text.props.children);

function mockDayRanges(items, overrides) {
  server.onGet('/day-ranges').reply(200, createDayRangePage(items, overrides));
}

beforeEach(() => {
  server.onGet('/currency-strength').reply(({ params }) => [
    200,
    createDayRangePage(
      {
        today: [{ currency: 'EUR', changePct: 0.8 }],
        week: [{ currency: 'EUR', changePct: -1.5 }],
        hour: [],
      }[params.period],
    ),
  ]);
});

test('the strength follows the period', async () => {
  await renderOverview();

  await press('Week', 'tab');

  expect(screen.getByRole('button', { name: 'Euro, −1.50%' })).toBeOnTheScreen();
});

test('a period without prices shows a message', async () => {
  await renderOverview();

  await press('1 h', 'tab');

  expect(screen.getByText('No prices for this period yet.')).toBeOnTheScreen();
});

test('a currency lists its pairs', async () => {
  await renderOverview();

  await press('Euro, +0.80%');

  expect(listSymbols()).toEqual(['EUR/USD', 'EUR/GBP']);
});

test('the search button opens the search', async () => {
  await renderOverview();

  await press('Search symbol or currency');
  await type('Search symbol or currency', 'gold');

  expect(listSymbols()).toEqual(['XAU/USD']);
});

test('movers are currency pairs, ranked by the size of their change', async () => {
  mockDayRanges([
    createDayRange('EUR/USD', { changePct: 0.2 }),
    createDayRange('GBP/USD', { changePct: -0.7 }),
    createDayRange('USD/JPY', { changePct: 0 }),
    createDayRange('XAU/USD', { changePct: 2 }),
  ]);

  await renderOverview();

  expect(listSymbols()).toEqual(['GBP/USD', 'EUR/USD']);
});

test.each([
  [74.1, ['52%']],
  [null, []],
])('a range of 38.5 pips against a usual %s shows %j', async (usualPips, expected) => {
  mockDayRanges([createDayRange('EUR/USD', { usualPips })]);

  await renderOverview();

  expect(screen.queryAllByText(/^\w+%$/).map((text) => text.props.children)).toEqual(expected);
});

test('a weekend is labelled as Friday', async () => {
  mockDayRanges([], { isWeekend: true });

  await renderOverview();

  expect(screen.getByText(/These are Friday’s figures \(8 Jan\)/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Friday' })).toBeSelected();
});

test.each([
  [FED, 'Federal Reserve+0.75 on 21 Sep 20263.25%17 Mar'],
  [{ ...FED, rate: null, lastChange: null }, 'Federal Reserve17 Mar'],
  [{ ...FED, rate: 0, lastChange: null, nextMeeting: null }, 'Federal Reserve0.00%'],
])('a central bank shows only its known figures (%#)', async (policyRate, expected) => {
  server.onGet('/policy-rates').reply(200, createPage([policyRate]));

  await renderOverview();

  expect(screen.getByRole('button', { name: /Federal Reserve/ })).toHaveTextContent(expected);
});

test.each([
  ['/day-ranges', createDayRangePage([createDayRange('EUR/USD')]), 'EUR/USD'],
  ['/policy-rates', createPage([FED]), 'Federal Reserve'],
])('the section of %s retries its failed request', async (path, page, expectedText) => {
  mockDayRanges([]);
  server.onGet('/policy-rates').reply(200, createPage([]));
  server.onGet(path).networkError();
  await renderOverview();
  server.onGet(path).reply(200, page);

  await press('Retry');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the overview is readable after a cold start without a network', async () => {
  await renderOverview();
  await advanceTime(4000);
  await closeApp();
  server.reset();
  server.onAny().networkError();

  await renderOverview();

  expect(screen.getByRole('button', { name: 'Euro, +0.80%' })).toBeOnTheScreen();
});
