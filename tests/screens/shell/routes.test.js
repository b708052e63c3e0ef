import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';

import { i18n } from '../../../src/i18n';
import { renderApp, server } from '../../support/renderApp';

const PATHS = readdirSync('app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('_layout.js'))
  .map((fileName) =>
    `/${fileName}`
      .replace('(tabs)/', '')
      .replace(/(index)?\.js$/, '')
      .replace('[symbol]', 'EURUSD')
      .replace('[id]', '1'),
  );

async function expectScreenToRender(path, options) {
  await renderApp(path, options);

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(i18n.t('renderError.title'))).toBeNull();
}

test.each(PATHS)('%s renders for a guest', (path) => expectScreenToRender(path));

test.each(PATHS)('%s renders for a client whose requests fail', (path) => {
  server.onAny().networkError();
  return expectScreenToRender(path, { signedIn: true });
});

test('a render error is replaced by a screen with Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  server.onGet('/instruments').reply(200, { items: [{ group: 'major' }] });

  await renderApp('/markets');

  expect(screen.getByText(i18n.t('renderError.title'))).toBeOnTheScreen();
  consoleError.mockRestore();
});
