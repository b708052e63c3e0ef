export function createEvent(overrides = {}) {
  return {
    id: 'payrolls',
    time: '2027-01-08T13:30:00Z',
    allDay: false,
    country: 'US',
    currency: 'USD',
    title: 'Payrolls',
    category: 'employment',
    impact: 3,
    actual: null,
    forecast: '160K',
    previous: '212K',
    surprise: null,
    cancelled: false,
    ...overrides,
  };
}
