import { fireEvent, screen, within } from 'expo-router/testing-library';

import { i18n } from '../../../src/i18n';
import { socketServer } from '../../support/fakeSocket';
import { createPage } from '../../support/fixtures';
import { advanceTime, press, renderApp, server, type } from '../../support/renderApp';

const ASIA = { id: 'p1', name: 'Asia', symbols: ['USD/JPY'], position: 0 };
const METALS = { id: 'p2', name: 'Gold and silver', symbols: ['XAU/USD'], position: 1 };

function renderWithPortfolios(path, portfolios) {
  server.onGet('/portfolios').reply(200, createPage(portfolios));
  return renderApp(path, { signedIn: true });
}

test('a new user is invited to create a portfolio', async () => {
  await renderWithPortfolios('/portfolios', []);

  expect(screen.getByText('Create your first portfolio')).toBeOnTheScreen();
});

test('the first portfolio feeds the Dashboard', async () => {
  await renderWithPortfolios('/', [METALS, ASIA]);

  const prices = within(screen.getByTestId('rateStrip')).getAllByTestId(/^bid:/);

  expect(prices.map(({ props }) => props.testID)).toEqual(['bid:XAU/USD']);
});

test('a duplicate name is refused at its field', async () => {
  server.onPost('/portfolios').reply(409, { reason: 'duplicate_portfolio_name', details: {} });
  await renderWithPortfolios('/portfolios', [ASIA]);
  await press('New portfolio');
  fireEvent.changeText(screen.getByLabelText('Name'), ' asia ');

  await press('Create');

  expect(screen.getByText('You already have a portfolio with this name.')).toBeOnTheScreen();
});

test('moving a portfolio up sends the new order', async () => {
  server.onPut('/portfolios/order').reply(200, createPage([]));
  await renderWithPortfolios('/portfolios', [ASIA, METALS]);
  await press('Reorder');

  await press('Move Gold and silver up');

  expect(JSON.parse(server.history.put.at(-1).data)).toEqual({ ids: ['p2', 'p1'] });
});

test('renaming sends the new name', async () => {
  server.onPatch('/portfolios/p1').reply(200, ASIA);
  await renderWithPortfolios('/portfolio/p1', [ASIA]);
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tokyo');

  await press('Save');

  expect(JSON.parse(server.history.patch[0].data)).toEqual({ name: 'Tokyo' });
});

test('deleting asks first', async () => {
  await renderWithPortfolios('/portfolio/p1', [ASIA]);

  await press('Delete');

  expect(screen.getByText('Delete Asia?')).toBeOnTheScreen();
  expect(server.history.delete).toEqual([]);
});

test('reopening the delete dialog clears the previous error', async () => {
  server.onDelete('/portfolios/p1').networkError();
  await renderWithPortfolios('/portfolio/p1', [ASIA]);
  await press('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText(/^Can’t reach Tickwire/);
  await press('Cancel');

  await press('Delete');

  expect(screen.queryByText(/^Can’t reach Tickwire/)).toBeNull();
});

test('the strip switches to another portfolio', async () => {
  await renderWithPortfolios('/', [METALS, ASIA]);

  await press('Asia', 'radio');

  const prices = within(screen.getByTestId('rateStrip')).getAllByTestId(/^bid:/);
  expect(prices.map(({ props }) => props.testID)).toEqual(['bid:USD/JPY']);
});

describe('the first star', () => {
  const getCreatedPortfolio = () =>
    JSON.parse(server.history.post.find(({ url }) => url === '/portfolios').data);

  beforeEach(async () => {
    server.onPost('/portfolios').reply(201, ASIA);
    await renderWithPortfolios('/markets', []);
    await press('Add USD/JPY to a portfolio');
  });

  test('offers a name and the majors', async () => {
    await press('Create');

    expect(getCreatedPortfolio()).toEqual({
      name: 'Favourites',
      symbols: ['USD/JPY', 'EUR/USD', 'GBP/USD'],
    });
  });

  test('takes another name, without the majors', async () => {
    await type('Name', 'Asia');
    fireEvent(screen.getByLabelText('Include the majors'), 'valueChange', false);

    await press('Create');

    expect(getCreatedPortfolio()).toEqual({ name: 'Asia', symbols: ['USD/JPY'] });
    expect(screen.getByText('USD/JPY added to Asia')).toBeOnTheScreen();
  });
});

describe('Mine', () => {
  test('subscribes to the selected portfolio', async () => {
    await renderWithPortfolios('/markets', [ASIA, METALS]);

    await press('Mine', 'tab');
    await press('Gold and silver', 'radio');

    expect([...socketServer.rooms]).toEqual(['quotes:XAU/USD']);
  });

  test('invites a new user to create a portfolio', async () => {
    await renderWithPortfolios('/markets', []);

    await press('Mine', 'tab');

    expect(screen.getByText('Create your first portfolio')).toBeOnTheScreen();
  });

  test('asks a guest to sign in', async () => {
    await renderApp('/markets');

    await press('Mine', 'tab');

    expect(screen.getByText('Keep your own lists')).toBeOnTheScreen();
  });
});

test('with several portfolios the star asks which', async () => {
  await renderWithPortfolios('/markets', [ASIA, METALS]);

  await press('USD/JPY is in a portfolio');

  expect(screen.getByRole('checkbox', { name: 'Asia' })).toBeChecked();
});

test('Enter twice creates one portfolio', async () => {
  server.onPost('/portfolios').reply(201, METALS);
  await renderWithPortfolios('/portfolios', [ASIA]);
  await press('New portfolio');
  await type('Name', 'Metals');

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await advanceTime();

  expect(server.history.post.filter(({ url }) => url === '/portfolios')).toHaveLength(1);
});

test('a save that fails after its sheet is closed shows a toast', async () => {
  server
    .onPost('/portfolios')
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [503, {}])));
  await renderWithPortfolios('/portfolios', [ASIA]);
  await press('New portfolio');
  await type('Name', 'Metals');
  await press('Create');

  await press('Close');
  await advanceTime(1000);

  expect(screen.getByText(i18n.t('refusals.server_error'))).toBeOnTheScreen();
});

describe('removing an instrument', () => {
  beforeEach(async () => {
    server.onDelete('/portfolios/p1/symbols').reply(200, ASIA);
    await renderWithPortfolios('/portfolio/p1', [{ ...ASIA, symbols: ['USD/THB', 'USD/JPY'] }]);
    server.onGet('/portfolios').reply(200, createPage([ASIA]));
    await press('Remove USD/THB');
  });

  test('the second tap of a double tap removes nothing', async () => {
    await press('Remove USD/JPY');

    expect(server.history.delete.map(({ params }) => params?.symbol).filter(Boolean)).toEqual([
      'USD/THB',
    ]);
  });

  test('Undo restores it at its index', async () => {
    await press('Undo');

    expect(JSON.parse(server.history.patch[0].data)).toEqual({ symbols: ['USD/THB', 'USD/JPY'] });
  });
});
