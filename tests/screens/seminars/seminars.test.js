import { isDeepStrictEqual } from 'node:util';

import { screen } from 'expo-router/testing-library';

import { socketServer } from '../../support/fakeSocket';
import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  stopServer,
} from '../../support/renderApp';
import { WEBINAR } from '../../support/seminarFixtures';

const WORKSHOP = {
  ...WEBINAR,
  id: 'w2',
  title: 'Banki centralne',
  online: false,
  city: 'Warszawa',
  language: 'pl',
};
const REGISTRATION_FIELDS = { registrationId: 'r1', joiningUrl: 'https://join.example.test/1' };
const LAST_SEAT_EVENT = { id: 'w1', seats: 20, taken: 20, version: 6 };

const getButton = (name) => screen.getByRole('button', { name });
const mockSeminar = (fields) => server.onGet('/seminars/w1').reply(200, { ...WEBINAR, ...fields });

function openList(firstPage = createPage([WEBINAR, WORKSHOP])) {
  server.onGet('/seminars').reply(200, firstPage);
  server
    .onGet('/seminars/filter-options')
    .reply(200, { languages: ['en', 'pl'], cities: ['Warszawa'] });
  return renderApp('/seminars', { signedIn: true });
}

/** Replies with `seminars` to a list request that has `expectedParams`, and with none otherwise. */
function mockList(expectedParams, seminars) {
  server.onGet('/seminars').reply(({ params }) => {
    const isMatch = isDeepStrictEqual({ ...params, ...expectedParams }, params);
    return [200, createPage(isMatch ? seminars : [])];
  });
}

function openSeminar(fields) {
  mockSeminar(fields);
  return renderApp('/seminar/w1', { signedIn: true });
}

async function receiveEvent(eventName, payload) {
  await sendSocketEvent(eventName, payload);
  await advanceTime();
}

test('a row shows the location, the language and the free seats', async () => {
  await openList();

  expect(screen.getByRole('link', { name: /Banki/ })).toHaveTextContent(
    /Warszawa.*Polski.*1 seat left/,
  );
});

test.each([
  ['2027', /Tue 12 Jan, /],
  ['2028', /12 Jan 2028, /],
])('a row of %s shows the year only if it is not the current one', async (year, expectedText) => {
  const times = { startsAt: `${year}-01-12T12:00:00Z`, endsAt: `${year}-01-12T13:00:00Z` };

  await openList(createPage([{ ...WEBINAR, ...times }]));

  expect(screen.getByRole('link')).toHaveTextContent(expectedText);
});

test.each([
  ['Online', { online: true }],
  ['In person', { online: false }],
  ['Mine', { registered: true }],
])('the %s scope requests %j', async (name, expectedParams) => {
  await openList();
  mockList(expectedParams, [WORKSHOP]);

  await press(name, 'tab');

  expect(screen.getByRole('link')).toHaveTextContent(/Banki centralne/);
});

test.each([
  ['Polski', { language: ['pl'] }],
  ['Warszawa', { city: ['Warszawa'] }],
])('the %s chip requests %j', async (name, expectedParams) => {
  await openList();
  await press('Filters');
  mockList(expectedParams, [WORKSHOP]);

  await press(name, 'checkbox');
  await press('Show seminars');

  expect(screen.getByRole('link')).toHaveTextContent(/Banki centralne/);
});

test('the next page is appended to the list', async () => {
  server
    .onGet('/seminars')
    .reply(({ params }) => [
      200,
      params.cursor === 'second' ? createPage([WORKSHOP]) : createPage([WEBINAR], 'second'),
    ]);

  await renderApp('/seminars', { signedIn: true });
  await advanceTime();

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test.each([
  ['All', 'No upcoming seminars'],
  ['Online', 'No seminar matches your filters'],
  ['Mine', 'You haven’t registered for a seminar'],
])('the empty %s scope shows its empty state', async (name, expectedTitle) => {
  await openList(createPage([]));

  await press(name, 'tab');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the list shows Full when the last seat is taken', async () => {
  await openList();

  await receiveEvent('seats', LAST_SEAT_EVENT);

  expect(screen.getByRole('link', { name: /jobs report/ })).toHaveTextContent(/Full/);
});

test('the open detail shows Full and disables Register when the last seat is taken', async () => {
  await openSeminar();

  await receiveEvent('seats', LAST_SEAT_EVENT);

  expect(socketServer.rooms).toContain('seminars');
  expect(screen.getByText('Full')).toBeOnTheScreen();
  expect(getButton('Register')).toBeDisabled();
});

test('an event that arrives out of order is ignored', async () => {
  await openSeminar();
  await receiveEvent('seats', { ...LAST_SEAT_EVENT, taken: 19, version: 7 });

  await receiveEvent('seats', LAST_SEAT_EVENT);

  expect(screen.getByText('1 seat left')).toBeOnTheScreen();
});

test('an older response does not overwrite a newer event', async () => {
  await openSeminar();
  await receiveEvent('seats', LAST_SEAT_EVENT);

  await receiveEvent('changed', { resource: 'seminars' });

  expect(screen.getByText('Full')).toBeOnTheScreen();
});

test('registering reveals the joining link', async () => {
  server.onPost('/registrations', { seminarId: 'w1' }).reply(201, { id: 'r1' });
  await openSeminar();
  mockSeminar(REGISTRATION_FIELDS);

  await press('Register');

  expect(screen.getByText(REGISTRATION_FIELDS.joiningUrl)).toBeOnTheScreen();
});

test('losing the last seat to another client is explained', async () => {
  server.onPost('/registrations').reply(409, { reason: 'seminar_full' });
  await openSeminar();
  mockSeminar(LAST_SEAT_EVENT);

  await press('Register');

  expect(screen.getByText('Someone took the last seat just before you.')).toBeOnTheScreen();
  expect(getButton('Register')).toBeDisabled();
});

test('the last-seat message is removed when a seat is freed', async () => {
  server.onPost('/registrations').reply(409, { reason: 'seminar_full' });
  await openSeminar();
  mockSeminar(LAST_SEAT_EVENT);
  await press('Register');

  await receiveEvent('seats', { ...LAST_SEAT_EVENT, taken: 19, version: 7 });

  expect(screen.queryByText(/Someone took the last seat/)).toBeNull();
});

test('a confirmed cancellation offers Register again', async () => {
  server.onDelete('/registrations/r1').reply(200, { id: 'r1' });
  await openSeminar(REGISTRATION_FIELDS);
  await press('Cancel registration');
  mockSeminar();

  await press('Give up my seat');

  expect(getButton('Register')).toBeEnabled();
});

test('a running seminar can be joined, but its registration cannot be cancelled', async () => {
  await openSeminar({ ...REGISTRATION_FIELDS, startsAt: '2027-01-08T13:00:00Z' });

  expect(getButton('Join online')).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Cancel registration' })).toBeNull();
});

test("an editor's cancellation reaches the open detail", async () => {
  await openSeminar();
  mockSeminar({ cancelled: true, version: 6 });

  await receiveEvent('changed', { resource: 'seminars' });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

describe('offline', () => {
  test.each([
    ['Register', {}],
    ['Cancel registration', REGISTRATION_FIELDS],
  ])('%s is disabled', async (name, fields) => {
    await openSeminar(fields);

    await stopServer();

    expect(getButton(name)).toBeDisabled();
  });

  test('a listed seminar still opens', async () => {
    await openList();
    server.onGet('/seminars/w1').networkError();
    await stopServer();

    await press(/jobs report/, 'link');

    expect(screen.getByText(WEBINAR.description)).toBeOnTheScreen();
  });
});
