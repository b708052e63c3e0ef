import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_REFETCH_DELAY_MS } from '../../../src/services/cache/liveUpdates';
import { useNewsStore } from '../../../src/stores/newsStore';
import { socketServer } from '../../support/fakeSocket';
import { createPage } from '../../support/fixtures';
import { createArticle, createSummary } from '../../support/newsFixtures';
import {
  advanceTime,
  closeApp,
  press,
  renderApp,
  sendSocketEvent,
  server,
  startServer,
  stopServer,
} from '../../support/renderApp';

const mockWakeLock = { isHeld: false };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: function useKeepAwake() {
    require('react').useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []);
  },
}));

const STORIES = [createSummary('a', 2), createSummary('b', 30)];
const PREFERENCES = { categories: ['metals'], symbols: ['USD/JPY'] };

beforeEach(() => {
  useNewsStore.setState(useNewsStore.getInitialState());
  server.onGet('/news').reply(200, createPage(STORIES));
  server.onGet('/news/a').reply(200, createArticle('a', 2, { symbols: ['EUR/USD'] }));
  server.onGet('/feed-preferences').reply(200, PREFERENCES);
});

/** FlashList recycles its cells, so their order in the tree is not the order on the screen. */
function getHeadlines() {
  return screen
    .queryAllByText(/^Story /)
    .map((text) => text.props.children)
    .sort();
}

function getLastNewsParams() {
  return server.history.get.findLast(({ url }) => url === '/news').params;
}

async function sendNewsEvent(eventName, payload) {
  await sendSocketEvent(eventName, payload);
  await advanceTime();
}

async function switchOn(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await advanceTime();
}

async function scrollListTo(y) {
  fireEvent.scroll(screen.getByTestId('news-list'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  await advanceTime();
}

describe('News', () => {
  test('a row shows its age', async () => {
    await renderApp('/news');

    expect(screen.getByText('2 min ago')).toBeOnTheScreen();
  });

  test('a search without matches shows the empty state', async () => {
    await renderApp('/news');
    server.onGet('/news').reply(200, createPage([]));

    fireEvent.changeText(screen.getByLabelText('Search news'), ' gold ');
    await advanceTime(400);
    await advanceTime();

    expect(getLastNewsParams().q).toBe('gold');
    expect(screen.getByText('No story matches “gold”')).toBeOnTheScreen();
  });

  test('a category receives only its own live stories', async () => {
    server.onGet('/news').reply(200, createPage([]));
    await renderApp('/news');
    await press('Metals', 'radio');

    await sendNewsEvent('news', createArticle('euro', 0));
    await sendNewsEvent('news', createArticle('gold', 0, { category: 'metals' }));

    expect(getHeadlines()).toEqual(['Story gold']);
  });

  test('the end of the list loads the next page', async () => {
    server
      .onGet('/news')
      .reply(({ params }) => [
        200,
        params.cursor ? createPage([createSummary('c', 60)]) : createPage(STORIES, 'next'),
      ]);

    await renderApp('/news');
    await advanceTime();

    expect(getHeadlines()).toEqual(['Story a', 'Story b', 'Story c']);
  });

  test('My feed requests the preferred categories and instruments', async () => {
    await renderApp('/news', { signedIn: true });

    await switchOn('My feed');
    await advanceTime();

    expect(getLastNewsParams()).toMatchObject({
      feedCategory: ['metals'],
      feedSymbol: ['USD/JPY'],
    });
  });

  test('My feed asks a guest to sign in', async () => {
    const { router } = await renderApp('/news');

    await switchOn('My feed');

    expect(router.getPathname()).toBe('/sign-in');
  });

  test('Show my feed clears an earlier category', async () => {
    await renderApp('/news', { signedIn: true });
    await press('Energy', 'radio');
    await press('Feed settings');

    await press('Show my feed');
    await advanceTime();

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(getLastNewsParams()).toMatchObject({ feedCategory: ['metals'] });
    expect(getLastNewsParams().category).toBeUndefined();
  });

  test('offline, a category filters the cached stories', async () => {
    const goldStory = createSummary('gold', 40, { category: 'metals' });
    server.onGet('/news').reply(200, createPage([...STORIES, goldStory]));
    await renderApp('/news');
    server.onGet('/news').networkError();
    await stopServer();
    await advanceTime(10_000);

    await press('Metals', 'radio');

    expect(getHeadlines()).toEqual(['Story gold']);
  });

  test('a retracted story is removed from the list', async () => {
    await renderApp('/news');

    await sendNewsEvent('newsRetracted', { id: 'a' });

    expect(getHeadlines()).toEqual(['Story b']);
  });

  test('a slow reply does not undo a newer live story', async () => {
    server
      .onGet('/news')
      .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [200, createPage(STORIES)])));
    await renderApp('/news');

    await sendNewsEvent('news', createArticle('c', 0));
    await advanceTime(1000);

    expect(getHeadlines()).toEqual(['Story a', 'Story b', 'Story c']);
  });

  test('an opened article is readable offline after a restart', async () => {
    await renderApp('/article/a');
    await advanceTime(4000);
    await closeApp();
    socketServer.isUp = false;
    server.onGet('/news/a').networkError();

    await renderApp('/article/a');

    expect(screen.getByText('Second paragraph.')).toBeOnTheScreen();
  });
});

describe('Live stream', () => {
  test('a server restart leaves no gap and no duplicates', async () => {
    await renderApp('/stream');
    await stopServer();
    server.onGet('/news').reply(200, createPage([createSummary('c', 1), ...STORIES]));

    await startServer();
    await sendNewsEvent('news', createArticle('c', 1));

    expect(socketServer.rooms).toContain('news');
    expect(getHeadlines()).toEqual(['Story a', 'Story b', 'Story c']);
  });

  test('a truncated import is refetched', async () => {
    await renderApp('/stream');
    server.onGet('/news').reply(200, createPage([createSummary('c', 1), ...STORIES]));

    await sendNewsEvent('newsTruncated', {});
    await advanceTime(MAX_REFETCH_DELAY_MS);

    expect(getHeadlines()).toEqual(['Story a', 'Story b', 'Story c']);
  });

  test('a correction above the visible rows is applied only when its row is visible', async () => {
    const stories = [...'abcdefghijklmnop'].map((id, index) => createSummary(id, index));
    server.onGet('/news').reply(200, createPage(stories));
    await renderApp('/stream');
    await scrollListTo(150);

    await sendNewsEvent('news', createArticle('a', 0, { headline: 'Story a, corrected' }));
    const headlineWhileScrolled = getHeadlines()[0];
    await scrollListTo(40);

    expect([headlineWhileScrolled, getHeadlines()[0]]).toEqual(['Story a', 'Story a, corrected']);
  });

  test('a reader who has scrolled gets a count and no new rows', async () => {
    await renderApp('/stream');
    await scrollListTo(40);

    for (const id of ['c', 'd', 'e']) await sendNewsEvent('news', createArticle(id, 0));

    expect(screen.getByRole('button', { name: '3 new' })).toBeOnTheScreen();
    expect(getHeadlines()).toEqual(['Story a', 'Story b']);
  });

  test('deferred stories appear after scrolling to the top', async () => {
    await renderApp('/stream');
    await scrollListTo(40);
    await sendNewsEvent('news', createArticle('c', 0));

    await scrollListTo(0);

    expect(getHeadlines()).toContain('Story c');
    expect(screen.queryByText('1 new')).toBeNull();
  });

  test('the screen stays awake only while the stream is visible and the switch is on', async () => {
    await renderApp('/stream');
    const lockStates = [mockWakeLock.isHeld];

    await press('Keep screen awake', 'switch');
    lockStates.push(mockWakeLock.isHeld);
    await press(/Story a/, 'link');
    lockStates.push(mockWakeLock.isHeld);

    expect(lockStates).toEqual([false, true, false]);
  });
});

describe('Article', () => {
  test('a related instrument shows its live price', async () => {
    await renderApp('/article/a');

    expect(screen.getByRole('button', { name: /^EUR\/USD, bid 1.08412/ })).toBeOnTheScreen();
    expect(socketServer.rooms).toContain('quotes:EUR/USD');
  });

  test('a retraction closes the open article', async () => {
    await renderApp('/article/a');

    await sendNewsEvent('newsRetracted', { id: 'a' });

    expect(screen.getByText('This article is no longer available')).toBeOnTheScreen();
  });

  test('an article that fails to load shows the summary from the list', async () => {
    server.onGet('/news/b').networkError();
    await renderApp('/news');

    await press(/Story b/, 'link');

    expect(screen.getByRole('heading', { name: 'Story b' })).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t load the full article')).toBeOnTheScreen();
  });
});
