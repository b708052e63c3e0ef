export const NOW = Date.parse('2027-01-08T13:42:00Z');

export const USER = {
  id: 'user-1',
  email: 'new@example.test',
  language: 'en',
  tutorialDone: true,
  createdAt: '2027-01-01T00:00:00Z',
};

function createInstrument(symbol, group, pipSize, digits, contractSize = 100_000) {
  return { symbol, group, pipSize, digits, contractSize };
}

export const INSTRUMENTS = [
  createInstrument('EUR/USD', 'major', '0.0001', 5),
  createInstrument('GBP/USD', 'major', '0.0001', 5),
  createInstrument('USD/JPY', 'major', '0.01', 3),
  createInstrument('EUR/GBP', 'minor', '0.0001', 5),
  createInstrument('USD/THB', 'exotic', '0.0001', 5),
  createInstrument('XAU/USD', 'metal', '0.01', 2, 100),
];

export function createQuote(symbol, bid, ask, overrides = {}) {
  return { symbol, bid, ask, changePct: -0.42, ts: new Date(NOW).toISOString(), ...overrides };
}

export const QUOTES = [
  createQuote('EUR/USD', 1.08412, 1.0842),
  createQuote('GBP/USD', 1.24995, 1.25005),
  createQuote('USD/JPY', 149.995, 150.005),
  createQuote('EUR/GBP', 0.86725, 0.86739),
  createQuote('USD/THB', 34.99, 35.01),
  createQuote('XAU/USD', 2650.1, 2650.4),
];

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}
