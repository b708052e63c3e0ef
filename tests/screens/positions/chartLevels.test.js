import { screen } from 'expo-router/testing-library';

import { createCandles } from '../../support/candles';
import { renderChart } from '../../support/chart';
import { createPage } from '../../support/fixtures';
import { mockPositions, POSITION } from '../../support/positions';
import { server } from '../../support/renderApp';

test('the chart draws the entry, stop and target of the positions in its pair', async () => {
  const candle = { o: 1.084, h: 1.095, l: 1.075, c: 1.084 };
  const candles = createCandles(50).map((defaults) => ({ ...defaults, ...candle }));
  server.onGet('/candles').reply(200, createPage(candles));
  mockPositions([POSITION, { ...POSITION, id: '2', symbol: 'GBP/USD', lots: '2' }]);

  await renderChart({ signedIn: true });

  for (const text of ['Buy 0.50', '+90.00 USD', 'Stop loss', 'Take profit']) {
    expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  expect(screen.queryByText('Buy 2.00', { includeHiddenElements: true })).toBeNull();
});
