import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { useNewsStore } from '../../../src/stores/newsStore';
import { createRelease } from '../../support/eventFixtures';
import { createPage } from '../../support/fixtures';
import { createSummary } from '../../support/newsFixtures';
import { advanceTime, press, renderApp, sendSocketEvent, server } from '../../support/renderApp';

const EURO_STORY = createSummary('euro', 2, {
  symbols: ['EUR/USD'],
  basePrices: { 'EUR/USD': 1.085 },
});
const JOBS_REPORT = createRelease([
  { actual: '256K' },
  { id: 'unemployment', title: 'Unemployment', actual: '4.2%' },
]);

beforeEach(() => {
  server.onGet('/news').reply(200, createPage([EURO_STORY]));
  server.onGet('/events').reply(200, createPage(JOBS_REPORT));
});

test.each(['/stream', '/news'])('%s measures the move from the listed basePrices', async (path) => {
  await renderApp(path);

  expect(screen.getByTestId('pipMove')).toHaveTextContent(/−8\.8/);
});

test('a story that was stored without basePrices shows no move', async () => {
  server.onGet('/news').reply(200, createPage([{ ...EURO_STORY, basePrices: undefined }]));

  await renderApp('/stream');

  expect(screen.getByRole('link', { name: /Story euro/ })).toHaveTextContent(/Story euro$/);
});

test('a release is one row with all of its figures', async () => {
  await renderApp('/stream');

  expect(screen.getByTestId('streamRelease')).toHaveTextContent(/256K.*Unemployment4\.2%/);
});

test('a future release is listed only when its actual arrives', async () => {
  const [event] = createRelease([{ time: '2027-01-08T15:00:00Z' }]);
  server.onGet('/events').reply(200, createPage([event]));
  await renderApp('/stream');
  expect(screen.queryByTestId('streamRelease')).toBeNull();

  await sendSocketEvent('calendar', { items: [{ ...event, actual: '256K' }], truncated: false });
  await advanceTime();

  expect(screen.getByTestId('streamRelease')).toHaveTextContent(/256K/);
});

test.each([
  ['USD/JPY', 1],
  ['EUR/GBP', 0],
])('My feed with %s lists %d USD releases', async (symbol, expectedCount) => {
  server.onGet('/feed-preferences').reply(200, { categories: [], symbols: [symbol] });
  await renderApp('/stream', { signedIn: true });

  await press('My feed', 'radio');
  await advanceTime();

  expect(screen.getByText('Story euro')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('streamRelease')).toHaveLength(expectedCount);
});

test('the stored switches are restored', async () => {
  const state = { isMyFeedOn: true, isKeepAwakeOn: true };
  await AsyncStorage.setItem('news', JSON.stringify({ state, version: 0 }));
  await useNewsStore.persist.rehydrate();

  await renderApp('/stream', { signedIn: true });

  expect(screen.getByRole('switch', { name: 'Keep screen awake' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'My feed' })).toBeChecked();
});
