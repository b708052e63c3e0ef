export function createEvent(overrides = {}) {
  const { impact = 3 } = overrides;
  return {
    id: 'payrolls',
    time: '2027-01-08T13:30:00Z',
    allDay: false,
    country: 'US',
    currency: 'USD',
    title: 'Payrolls',
    category: 'employment',
    impact,
    actual: null,
    forecast: '160K',
    previous: '212K',
    surprise: null,
    cancelled: false,
    revisedFrom: null,
    release: { key: overrides.id ?? 'payrolls', index: 0, size: 1, impact, verdict: null },
    ...overrides,
  };
}

/** Returns the events of one release from the overrides of each, the lead first. */
export function createRelease(overridesList, verdict = null) {
  const events = overridesList.map(createEvent);
  const { currency, time, impact } = events[0];
  const release = { key: `${currency}:${time}`, size: events.length, impact, verdict };
  return events.map((event, index) => ({ ...event, release: { ...release, index } }));
}
