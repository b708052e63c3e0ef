import { screen } from 'expo-router/testing-library';

import { createPage } from '../../support/fixtures';
import { advanceTime, renderApp, server } from '../../support/renderApp';

function createSession(centre, day, openingHour, closingHour) {
  const getTime = (hour) => new Date(Date.UTC(2026, 2, day, hour)).toISOString();
  return { centre, opensAt: getTime(openingHour), closesAt: getTime(closingHour) };
}

const SESSIONS = [
  createSession('london', 3, 8, 17),
  createSession('newYork', 3, 13, 22),
  createSession('sydney', 8, 21, 30),
  createSession('london', 10, 8, 17),
  createSession('newYork', 10, 12, 21),
];

async function renderDashboardAt(time) {
  jest.setSystemTime(Date.parse(time));
  server.onGet('/trading-sessions').reply(200, createPage(SESSIONS));
  await renderApp('/');
}

test.each([
  ['2026-03-03T12:30:00Z', 'London open · New York in 30 min'],
  ['2026-03-10T12:30:00Z', 'London and New York open'],
  ['2026-03-08T12:00:00Z', 'Closed · Sydney in 9 h'],
])('at %s the line is "%s"', async (time, expected) => {
  await renderDashboardAt(time);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the line changes when a session opens', async () => {
  await renderDashboardAt('2026-03-03T12:59:58Z');

  await advanceTime(3000);

  expect(screen.getByText('London and New York open')).toBeOnTheScreen();
});

test('an expired schedule shows no line', async () => {
  await renderDashboardAt('2026-03-20T12:00:00Z');

  expect(screen.queryByText(/^Closed/)).toBeNull();
});
