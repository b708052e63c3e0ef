import { NOW } from './fixtures';

export function createAlertEvent(minutesAhead, overrides = {}) {
  return {
    id: 'event-1',
    time: new Date(NOW + minutesAhead * 60_000).toISOString(),
    allDay: false,
    country: 'US',
    currency: 'USD',
    title: 'Payrolls',
    impact: 3,
    actual: null,
    forecast: '200K',
    previous: '180K',
    cancelled: false,
    ...overrides,
  };
}

export function createPriceAlert(overrides = {}) {
  return {
    id: 'alert-1',
    type: 'price',
    symbol: 'EUR/USD',
    condition: 'above',
    price: 1.09,
    pips: null,
    windowMinutes: null,
    note: null,
    symbols: [],
    keyword: null,
    repeats: false,
    upcomingEvents: [],
    eventId: null,
    event: null,
    leadMinutes: null,
    sendsFigure: false,
    active: true,
    firedAt: null,
    ...overrides,
  };
}

export function createReminder(event, overrides = {}) {
  return createPriceAlert({
    type: 'event',
    symbol: null,
    condition: null,
    price: null,
    eventId: event.id,
    event,
    leadMinutes: 15,
    ...overrides,
  });
}
