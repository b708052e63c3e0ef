import { clusterMarkers, MARKER_SPACING } from '../../../src/utils/chart/chartMarkers';
import { createBarScale, parseFigure } from '../../../src/utils/releases/barScale';
import { groupReleases } from '../../../src/utils/releases/grouping';
import {
  listCurrencyPairs,
  selectLiveReleases,
  selectRelatedArticles,
  splitCountdown,
} from '../../../src/utils/releases/releases';
import { createEvent } from '../../support/eventFixtures';
import { INSTRUMENTS, NOW } from '../../support/fixtures';

const createEventIn = (minutes, overrides) =>
  createEvent({ id: minutes, time: new Date(NOW + minutes * 60_000).toISOString(), ...overrides });

describe('selectLiveReleases', () => {
  const selectIds = (events) =>
    selectLiveReleases(groupReleases(events), ['USD'], NOW).map(({ lead }) => lead.id);

  test('returns the latest release and the next one', () => {
    expect(selectIds([-10, -2, 5, 60].map((minutes) => createEventIn(minutes)))).toEqual([-2, 5]);
  });

  test('drops a release after 15 minutes', () => {
    expect(selectIds([createEventIn(-15), createEventIn(5)])).toEqual([5]);
  });

  test('never counts down to an all-day event', () => {
    expect(selectIds([createEventIn(5, { allDay: true })])).toEqual([]);
  });

  test('adds another currency only at the minute of a followed one', () => {
    const events = [2, 5].map((minutes) =>
      createEventIn(minutes, { id: `CAD ${minutes}`, currency: 'CAD' }),
    );

    expect(selectIds([...events, createEventIn(5)])).toEqual([5, 'CAD 5']);
  });
});

test('an event that version 1 stored is a release of its own', () => {
  const event = createEvent({ release: undefined });

  expect(groupReleases([event])).toMatchObject([{ lead: event, verdict: null }]);
});

test.each([
  ['-301K', -301_000],
  ['1,868K', 1_868_000],
  ['0,3%', 0.3],
  ['<0.25%', 0.25],
  ['-$89.7B', -89.7e9],
  ['0-0-9', undefined],
  ['3.80|1.6', undefined],
  [null, undefined],
])('parseFigure(%s)', (figure, expectedValue) => {
  expect(parseFigure(figure)?.value).toBe(expectedValue);
});

test.each([
  [[199, 678], { baseline: 0, ticks: [0, 200, 400, 600] }],
  [[-30, 25], { baseline: 0, ticks: [-20, 0, 20] }],
  [[-45, 48], { baseline: 0, ticks: [-25, 0, 25] }],
  [[52, 58], { baseline: 50, ticks: [50, 52, 54, 56, 58] }],
  [[0, 0], { baseline: 0, ticks: [0, 0.25] }],
])('createBarScale(%j)', (values, expected) => {
  expect(createBarScale(values)).toMatchObject(expected);
});

test('a headline that names the indicator is the first related one', () => {
  const articles = [{ headline: 'Oil slips' }, { headline: 'Dollar jumps after payrolls' }];

  expect(selectRelatedArticles(articles, createEvent())[0]).toBe(articles[1]);
});

test.each([
  [19_062_000, { days: 0, hours: 5, clock: '05:17:42' }],
  [400, { days: 0, hours: 0, clock: '00:01' }],
  [-5000, { days: 0, hours: 0, clock: '00:00' }],
  [90_000_000, { days: 1, hours: 1, clock: '01:00:00' }],
])('splitCountdown(%d)', (milliseconds, expected) => {
  expect(splitCountdown(milliseconds)).toEqual(expected);
});

test('the pairs of a currency start with the preferred ones', () => {
  const pairs = listCurrencyPairs(INSTRUMENTS, 'GBP', ['USD/JPY', 'EUR/GBP']);

  expect(pairs.map(({ symbol }) => symbol)).toEqual(['EUR/GBP', 'GBP/USD']);
});

test('the offshore yuan is a pair of CNY events', () => {
  const instrument = { symbol: 'USD/CNH', eventCurrencies: ['USD', 'CNY'] };

  expect(listCurrencyPairs([instrument], 'CNY', [])).toHaveLength(1);
});

describe('clusterMarkers', () => {
  const HEADLINE = { eventCount: 0, headlineCount: 1, country: null, impact: null };
  const RELEASE = { eventCount: 1, headlineCount: 0, country: 'US', impact: 3 };
  const createGeometry = (candleWidth) => ({
    width: 320,
    candles: Array.from({ length: 320 / candleWidth }, (_, time) => ({
      time,
      x: time * candleWidth,
    })),
  });
  const findMarker = (time) => ({ 2: HEADLINE, 10: RELEASE })[time];

  test('keeps distant markers apart', () => {
    expect(clusterMarkers(createGeometry(8), findMarker).map(({ x }) => x)).toEqual([16, 80]);
  });

  test('zoomed out, joins them on the candle of the release', () => {
    expect(clusterMarkers(createGeometry(2), findMarker)).toMatchObject([
      { x: 20, country: 'US', eventCount: 1, headlineCount: 1, firstTime: 2, lastTime: 10 },
    ]);
  });

  test('a marker on every candle is counted once, in clusters that do not overlap', () => {
    const clusters = clusterMarkers(createGeometry(2), () => HEADLINE);

    const gaps = clusters.slice(1).map(({ x }, index) => x - clusters[index].x);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MARKER_SPACING);
    expect(clusters.reduce((sum, { headlineCount }) => sum + headlineCount, 0)).toBe(160);
  });
});
