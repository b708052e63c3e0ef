import { createSeries, parseCandle } from '../../../src/utils/chart/candleSeries';
import { createGeometry } from '../../../src/utils/chart/chartGeometry';
import { listGridPrices, listPriceTicks, listTimeTicks } from '../../../src/utils/chart/chartTicks';
import {
  getCenteredView,
  getLayerTransform,
  LATEST_VIEWPORT,
  panView,
  zoomView,
} from '../../../src/utils/chart/chartViewport';
import { getLabelDate } from '../../../src/utils/chart/frames';
import { createCandles, MINUTE_MS } from '../../support/candles';
import { NOW } from '../../support/fixtures';

const WIDTH = 320;

const buildSeries = (count, live = {}) =>
  createSeries({ history: createCandles(count).map(parseCandle), frame: 'M1', ...live });
const buildGeometry = (series, viewport = LATEST_VIEWPORT) =>
  createGeometry({ series, viewport, width: WIDTH, height: 400, pipSize: 0.0001 });
const listVisibleTimes = (series, viewport) =>
  buildGeometry(series, viewport).candles.map(({ time }) => time);
const createLiveCandle = (time) => ({ time, o: 1.084, h: 1.085, l: 1.083, c: 1.0845 });

describe('series', () => {
  test('a quote moves the open candle', () => {
    const series = buildSeries(3, { quote: { bid: 1.09, time: NOW + 1000 } });

    expect(series.getCandle(2)).toMatchObject({ h: 1.09, c: 1.09 });
  });

  test('a quote after a gap does not change the last candle', () => {
    const series = buildSeries(3, { quote: { bid: 1.09, time: NOW + 5 * MINUTE_MS } });

    expect(series.getCandle(2)).toEqual(buildSeries(3).getCandle(2));
  });

  test('live candles that the history already holds are not repeated', () => {
    const liveCandles = [NOW - MINUTE_MS, NOW, NOW + MINUTE_MS].map(createLiveCandle);

    expect(buildSeries(3, { liveCandles }).length).toBe(4);
  });
});

describe('viewport', () => {
  const BOUNDS = { firstOffset: -299, lastOffset: 0, width: WIDTH };
  const series = buildSeries(300);
  const createViewport = (view) => ({ ...view, anchorTime: NOW });
  const pannedViewport = createViewport(panView(LATEST_VIEWPORT, 400, BOUNDS));
  const pannedTimes = listVisibleTimes(series, pannedViewport);

  test('stays still when older history loads', () => {
    expect(listVisibleTimes(buildSeries(600), pannedViewport)).toEqual(pannedTimes);
  });

  test('stays still when a candle opens', () => {
    const liveSeries = buildSeries(300, { liveCandles: [createLiveCandle(NOW + MINUTE_MS)] });

    expect(listVisibleTimes(liveSeries, pannedViewport)).toEqual(pannedTimes);
  });

  test('stops with the last candle in the middle', () => {
    const viewport = createViewport(panView(pannedViewport, -5000, BOUNDS));

    expect(buildGeometry(series, viewport).candles.at(-1).x).toBe(WIDTH / 2);
  });

  test('stops at the oldest candles', () => {
    const viewport = createViewport(panView(LATEST_VIEWPORT, 1e6, BOUNDS));

    expect(listVisibleTimes(series, viewport)).toHaveLength(6);
  });

  test('zooming keeps the candle under the fingers', () => {
    const zoomedViewport = createViewport(zoomView(pannedViewport, 2, 96, BOUNDS));

    expect(buildGeometry(series, zoomedViewport).getCandleAt(96).time).toBe(
      buildGeometry(series, pannedViewport).getCandleAt(96).time,
    );
  });

  test('can centre on a candle', () => {
    const geometry = buildGeometry(series, createViewport(getCenteredView(-150, BOUNDS)));

    expect(geometry.getCandleAt(WIDTH / 2).time).toBe(NOW - 150 * MINUTE_MS);
  });

  test('a transformed layer has a point where a redraw would put it', () => {
    const drawn = buildGeometry(series, pannedViewport);
    const redrawn = buildGeometry(series, createViewport({ offset: -60, candleWidth: 30 }));

    const { translateX, translateY, scaleX, scaleY } = Object.assign(
      ...getLayerTransform(drawn.projection, redrawn.projection, WIDTH, 400),
    );

    expect(160 + translateX + (drawn.getX(235) - 160) * scaleX).toBeCloseTo(redrawn.getX(235));
    expect(200 + translateY + (drawn.getY(1.084) - 200) * scaleY).toBeCloseTo(redrawn.getY(1.084));
  });
});

describe('geometry', () => {
  test('the visible candles do not grow with the history', () => {
    expect(listVisibleTimes(buildSeries(50_000))).toEqual(listVisibleTimes(buildSeries(500)));
  });

  test('a candle off the plot does not stretch the scale', () => {
    const history = createCandles(40).map(parseCandle);
    history[0] = { ...history[0], l: 0.5 };
    const geometry = buildGeometry(createSeries({ history, frame: 'M1' }), {
      ...LATEST_VIEWPORT,
      offset: 1.75,
    });

    expect(geometry.candles[0].l).toBe(0.5);
    expect(geometry.getPrice(400)).toBeGreaterThan(1);
  });

  test('a single flat candle has a finite position', () => {
    const series = createSeries({ history: [{ time: NOW, o: 1, h: 1, l: 1, c: 1 }], frame: 'M1' });

    expect(buildGeometry(series).getY(1)).toBeCloseTo(189);
  });

  test('price ticks are round prices', () => {
    const prices = listPriceTicks(buildGeometry(buildSeries(300)), 5).map(({ price }) =>
      price.toFixed(4),
    );

    expect(prices).toEqual(['1.0825', '1.0830', '1.0835', '1.0840', '1.0845', '1.0850']);
  });

  test('the grid has five to eight lines for any range', () => {
    const counts = Array.from({ length: 500 }, (_, index) => {
      const history = [{ time: NOW, o: 1.08, h: 1.0802 + index * 0.00013, l: 1.08, c: 1.08 }];
      return listGridPrices(buildGeometry(createSeries({ history, frame: 'M1' })), 5).length;
    });

    expect([Math.min(...counts), Math.max(...counts)]).toEqual([5, 8]);
  });

  test('time ticks are round times', () => {
    const minutes = listTimeTicks(buildGeometry(buildSeries(300)), 'M1').map(({ date }) =>
      date.getMinutes(),
    );

    expect(minutes).toEqual([15, 30]);
  });

  test('a daily candle is labelled with its trading date', () => {
    expect(getLabelDate(Date.parse('2026-03-09T21:00Z'), 'D1')).toEqual(new Date(2026, 2, 10));
  });
});
