import { screen } from 'expo-router/testing-library';

import { i18n } from '../../../src/i18n';
import { advanceTime, renderApp, server } from '../../support/renderApp';
import { PATHS } from '../../support/routes';

const PATHS_WITHOUT_SERVER_DATA = ['/+not-found', '/settings', '/sign-in'];

test.each(PATHS)('%s renders for a guest', async (path) => {
  await renderApp(path);

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(i18n.t('renderError.title'))).toBeNull();
});

test.each(PATHS.filter((path) => !PATHS_WITHOUT_SERVER_DATA.includes(path)))(
  '%s shows the error state when every request fails',
  async (path) => {
    server.reset();
    server.onAny().networkError();

    await renderApp(path, { signedIn: true });
    await advanceTime();

    expect(screen.getAllByText(i18n.t('refusals.network'))).not.toHaveLength(0);
  },
);

test('a render error is replaced by a screen with Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  server.onGet('/instruments').reply(200, { items: [{ group: 'major' }] });

  await renderApp('/markets');

  expect(screen.getByText(i18n.t('renderError.title'))).toBeOnTheScreen();
  consoleError.mockRestore();
});
