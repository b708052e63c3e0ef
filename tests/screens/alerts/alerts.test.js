import { fireEvent, screen } from 'expo-router/testing-library';

import { createAlertEvent, createPriceAlert, createReminder } from '../../support/alertFixtures';
import { createPage, createQuote } from '../../support/fixtures';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  type,
} from '../../support/renderApp';

const PASSED_LEVEL = { reason: 'level_already_passed', details: { bid: 1.1 } };

function renderAlerts(...alerts) {
  server.onGet('/alerts').reply(200, createPage(alerts));
  return renderApp('/alerts', { signedIn: true });
}

async function openNewAlert() {
  await press('New price alert');
  await press('EUR/USD', 'radio');
}

const sendBid = (bid) => sendSocketEvent('quote', createQuote('EUR/USD', bid, bid + 0.0001));

function getSentBody(method, url) {
  const request = server.history[method].findLast((other) => other.url === url);
  return request && JSON.parse(request.data);
}

beforeEach(() => {
  server.onPost('/alerts').reply(201, {});
  server.onPatch('/alerts/alert-1').reply(200, {});
  server.onDelete('/alerts/alert-1').reply(204);
});

test('a new alert opens 10 pips above the bid', async () => {
  await renderAlerts();

  await openNewAlert();

  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('1.08512');
});

test('the first quote does not replace a typed price', async () => {
  server.onGet('/quotes').reply(200, createPage([]));
  await renderAlerts();
  await openNewAlert();
  await type('Alert price', '1.2');

  await sendBid(1.085);

  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('1.2');
});

test.each([
  [/−50.? pips/, '1.07912'],
  ['Day high', '1.08800'],
  ['Day low', '1.08100'],
])('the preset %s sets the price to %s', async (name, expectedPrice) => {
  const today = { t: '2027-01-07T22:00:00Z', o: 1.085, h: 1.088, l: 1.081, c: 1.084 };
  server.onGet('/candles').reply(200, createPage([today]));
  await renderAlerts();
  await openNewAlert();
  await advanceTime();

  await press(name);

  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue(expectedPrice);
});

test.each([
  ['1,085', { condition: 'above', price: 1.085 }],
  ['1.08', { condition: 'below', price: 1.08 }],
])('typing %s creates the alert on that side of the bid', async (text, expectedValues) => {
  await renderAlerts();
  await openNewAlert();

  await type('Alert price', text);
  await press('Create alert');

  expect(getSentBody('post', '/alerts')).toEqual({
    type: 'price',
    symbol: 'EUR/USD',
    ...expectedValues,
  });
});

test('the first live quote replaces the stored bid, and later ones do not', async () => {
  await renderAlerts();
  await openNewAlert();

  await sendBid(1.091);
  await sendBid(1.092);

  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('1.09200');
});

test('a chosen condition stays when the price is on the other side of the bid', async () => {
  await renderAlerts();
  await openNewAlert();
  await press('Rises above', 'tab');

  await type('Alert price', '1.08');
  await press('Create alert');

  expect(getSentBody('post', '/alerts').condition).toBe('above');
});

test('a tick past the level does not change the condition', async () => {
  await renderAlerts();
  await openNewAlert();
  await type('Alert price', '1.085');

  await sendBid(1.086);
  await press('One pip higher');
  await press('Create alert');

  expect(getSentBody('post', '/alerts')).toMatchObject({ condition: 'above', price: 1.0851 });
});

test('a lost reply is recovered with the same idempotency key', async () => {
  await renderAlerts();
  server.onPost('/alerts').reply(() => {
    server.onPost('/alerts').reply(201, createPriceAlert());
    return [502];
  });
  server.onPost('/submissions/resolve').reply(200, { recordId: 'alert-1' });
  await openNewAlert();

  await press('Create alert');

  const [firstKey, secondKey] = server.history.post
    .filter(({ url }) => url === '/alerts')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
  expect(screen.getByText('Price alert set')).toBeOnTheScreen();
});

async function closeSheetBeforeReply(reply) {
  server
    .onPost('/alerts')
    .reply(() => new Promise((resolve) => setTimeout(() => resolve(reply), 1000)));
  await openNewAlert();
  await press('Create alert');
  await press('Close');
  await advanceTime(1000);
}

test('a save that fails after its sheet is closed shows a toast', async () => {
  await renderAlerts();

  await closeSheetBeforeReply([422, { reason: 'too_many_alerts', details: { limit: 50 } }]);

  expect(screen.getByText(/limit of 50 alerts/)).toBeOnTheScreen();
});

test('a save that succeeds after its sheet is closed permits the next one', async () => {
  await renderAlerts();
  await closeSheetBeforeReply([201, createPriceAlert()]);

  await openNewAlert();

  expect(screen.getByRole('button', { name: 'Create alert' })).toBeEnabled();
});

test('an invalid price shows an inline message and is not sent', async () => {
  await renderAlerts();
  await openNewAlert();

  await type('Alert price', '0');
  await press('Create alert');

  expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();
  expect(getSentBody('post', '/alerts')).toBeUndefined();
});

test('a refusal is shown in the sheet, which keeps the typed price', async () => {
  await renderAlerts();
  server.onPost('/alerts').reply(422, { reason: 'too_many_alerts', details: { limit: 50 } });
  await openNewAlert();

  await press('One pip higher');
  await press('Create alert');

  expect(screen.getByText(/limit of 50 alerts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('1.08522');
});

test('the permission is requested with the first alert, not before', async () => {
  const { services } = await renderAlerts();
  await openNewAlert();
  expect(services.pushService.requestPermission).not.toHaveBeenCalled();

  await press('Create alert');

  expect(services.pushService.requestPermission).toHaveBeenCalledTimes(1);
});

test('a fired alert is off and shows when it fired', async () => {
  await renderAlerts(createPriceAlert({ active: false, firedAt: '2027-01-08T12:30:00Z' }));

  expect(screen.getByRole('switch', { name: 'EUR/USD, Above 1.09000' })).not.toBeChecked();
  expect(screen.getByText(/^Triggered 8 Jan, \d\d:\d\d$/)).toBeOnTheScreen();
});

test('switching on past the level asks for a new level', async () => {
  await renderAlerts(createPriceAlert({ active: false }));
  server.onPatch('/alerts/alert-1').reply(422, PASSED_LEVEL);

  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await advanceTime();

  expect(screen.getByText(/Choose a new level/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('1.09000');
});

test('a screen reader deletes an alert without swiping', async () => {
  await renderAlerts(createPriceAlert());
  server.onGet('/alerts').reply(200, createPage([]));

  fireEvent(screen.getByText('Above 1.09000'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');

  expect(server.history.delete.map(({ url }) => url)).toEqual(['/alerts/alert-1']);
  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('the standing reminder can also send the figure', async () => {
  await renderAlerts();
  await press(/Big events for my pairs/);

  await press('60 min', 'radio');
  fireEvent(screen.getByRole('switch', { name: 'Also send the figure' }), 'valueChange', true);
  await press('Set reminder');

  expect(getSentBody('post', '/alerts')).toEqual({
    type: 'portfolio',
    leadMinutes: 60,
    sendsFigure: true,
  });
});

test('a double tap sends one reminder', async () => {
  await renderAlerts();
  await press(/Big events for my pairs/);

  fireEvent.press(screen.getByRole('button', { name: 'Set reminder' }));
  await press('Set reminder');

  expect(server.history.post.filter(({ url }) => url === '/alerts')).toHaveLength(1);
});

test.each([
  [10, { leadMinutes: 5, sendsFigure: false }],
  [3, { leadMinutes: null, sendsFigure: true }],
])('%d minutes before the event, only what is ahead is offered', async (minutes, expected) => {
  await renderAlerts(createReminder(createAlertEvent(minutes), { active: false }));
  await press(/^Edit Payrolls/);

  await press('Save');

  expect(getSentBody('patch', '/alerts/alert-1')).toEqual(expected);
});

test('a standing reminder without a portfolio shows a hint', async () => {
  server.onGet('/portfolios').reply(200, createPage([]));

  await renderAlerts(createPriceAlert({ type: 'portfolio', symbol: null, leadMinutes: 15 }));
  await advanceTime();

  expect(screen.getByText(/^Add instruments to a portfolio/)).toBeOnTheScreen();
});

test('the reminder of a cancelled event shows the cancellation', async () => {
  await renderAlerts(createReminder(createAlertEvent(90, { cancelled: true }), { active: false }));

  expect(screen.getByText('Event cancelled')).toBeOnTheScreen();
});
