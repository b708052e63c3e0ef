import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createPage } from '../../support/fixtures';
import { advanceTime, press, renderApp, server } from '../../support/renderApp';

const SAVE_DELAY_MS = 5000;

const getLastSavedCategories = () => JSON.parse(server.history.put.at(-1).data).categories;

function replySlowly({ data }) {
  return new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS, [200, JSON.parse(data)]));
}

async function reopenSettings() {
  act(() => router.back());
  await advanceTime();
  await press('Feed settings');
}

beforeEach(async () => {
  server.onGet('/news').reply(200, createPage([]));
  server.onGet('/feed-preferences').reply(200, { categories: ['metals'], symbols: [] });
  server.onPut('/feed-preferences').reply(replySlowly);
  await renderApp('/news', { signedIn: true });
  await press('Feed settings');
});

test('a choice is sent at once', async () => {
  await press('Forex', 'checkbox');

  expect(getLastSavedCategories()).toEqual(['metals', 'forex']);
});

test('a choice made after reopening includes the pending one', async () => {
  await press('Forex', 'checkbox');
  await reopenSettings();

  await press('Energy', 'checkbox');
  await advanceTime(SAVE_DELAY_MS);

  expect(getLastSavedCategories()).toEqual(['metals', 'forex', 'energy']);
});

test('a saved choice stays selected when the preferences cannot be refetched', async () => {
  server.onGet('/feed-preferences').networkError();

  await press('Forex', 'checkbox');
  await advanceTime(SAVE_DELAY_MS);
  await advanceTime();

  expect(screen.getByRole('checkbox', { name: 'Forex' })).toBeChecked();
});

test('a failed save keeps the choice and shows the error, also after reopening', async () => {
  server.onPut('/feed-preferences').networkError();
  await press('Forex', 'checkbox');

  await reopenSettings();

  expect(screen.getByRole('checkbox', { name: 'Forex' })).toBeChecked();
  expect(screen.getByText(/Your change wasn’t saved/)).toBeOnTheScreen();
});
