import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { LEFT_TO_RIGHT, MAX_CONTROL_SCALE } from '../../constants/typography';
import { CameraContext, useCamera } from '../../hooks/chart/useCamera';
import { useCandleHistory, useCandleSeries } from '../../hooks/chart/useCandles';
import { formatDate } from '../../i18n/dates';
import { formatDecimal, isolateLeftToRight } from '../../i18n/numbers';
import { createGeometry } from '../../utils/chart/chartGeometry';
import { LATEST_VIEWPORT } from '../../utils/chart/chartViewport';
import { arrangeLevels } from '../../utils/chart/levelLayout';
import { getMinuteStart, WINDOW_MINUTES } from '../../utils/releases/releases';
import { Axes, PRICE_AXIS_WIDTH, TIME_AXIS_HEIGHT } from '../chart/Axes';
import { CandleSeries } from '../chart/CandleSeries';
import { Canvas } from '../chart/Layer';
import { Levels } from '../chart/Levels';
import { useQuoteLevels } from '../chart/QuoteLevels';
import { RetryNotice } from '../common/RetryNotice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PipMove } from './PipMove';

const FRAME = 'M1';
const PLOT_HEIGHT = 176;
const TIME_LABEL_WIDTH = 64;
const CANDLE_COUNT = 100;
const MINUTES_BEFORE_RELEASE = 25;
const EMPTY_CANDLE_COUNT = 5;

function Caption({ instrument, basePrice, summary, elapsedMinutes }) {
  const { t } = useTranslation();
  const symbol = isolateLeftToRight(instrument.symbol);
  const minutes = WINDOW_MINUTES.find((value) => value > elapsedMinutes) ?? WINDOW_MINUTES.at(-1);
  const pips = summary?.windows[minutes].medianMovePips;
  return (
    <View accessible className="absolute items-start px-4" style={{ bottom: TIME_AXIS_HEIGHT }}>
      {basePrice !== undefined && (
        <View className="bg-background">
          <PipMove instrument={instrument} basePrice={basePrice} variant="headline" />
        </View>
      )}
      <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
        {Number.isFinite(pips)
          ? t('releases.typicalMove', { symbol, minutes, pips: formatDecimal(pips, 0) })
          : symbol}
      </Text>
    </View>
  );
}

function Plot({ instrument, series, width, start, basePrice, summary }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const lastCandle = series.getCandle(series.length - 1);
  const elapsedMinutes = Math.max(0, (lastCandle.time - start) / MINUTE_MS);
  // The candles narrow as time passes, so that the release stays in view.
  const candleWidth = width / (MINUTES_BEFORE_RELEASE + elapsedMinutes + EMPTY_CANDLE_COUNT);
  const geometry = createGeometry({
    series,
    viewport: { ...LATEST_VIEWPORT, offset: EMPTY_CANDLE_COUNT, candleWidth },
    width,
    height: PLOT_HEIGHT,
    pipSize: Number(instrument.pipSize),
  });
  const releaseX =
    geometry.candles.find(({ time }) => time >= start)?.x ??
    geometry.candles.at(-1).x + ((start - lastCandle.time) / MINUTE_MS) * candleWidth;
  const camera = useCamera(geometry);
  const layerProps = { geometry, instrument };
  const quoteLevels = useQuoteLevels({ symbol, openPrice: basePrice ?? lastCandle.o });
  const baseLevel = { id: 'base', testID: 'basePrice', price: basePrice, tone: 'textSecondary' };
  const levels = arrangeLevels(
    basePrice === undefined ? quoteLevels : [baseLevel, ...quoteLevels],
    geometry,
  );

  return (
    <CameraContext value={camera}>
      <View className="absolute inset-0">
        {releaseX < width && (
          <View
            className="absolute border-l border-accent bg-accentContainer opacity-40"
            style={{
              left: releaseX - candleWidth / 2,
              right: PRICE_AXIS_WIDTH,
              height: PLOT_HEIGHT,
            }}
          />
        )}
        <Axes
          {...layerProps}
          frame={FRAME}
          taggedX={releaseX < width ? releaseX : undefined}
          levels={levels}
        />
        <View
          accessible
          role="img"
          aria-label={t('chart.label', {
            symbol,
            frame: FRAME,
            style: t('chart.styles.candlestick'),
          })}
          className="overflow-hidden"
          style={{ width, height: PLOT_HEIGHT }}
        >
          <Canvas geometry={geometry}>
            <CandleSeries geometry={geometry} style="candlestick" />
          </Canvas>
        </View>
        {releaseX < width && (
          <View
            className="absolute items-center"
            style={{
              left: releaseX - TIME_LABEL_WIDTH / 2,
              top: PLOT_HEIGHT + 4,
              width: TIME_LABEL_WIDTH,
            }}
          >
            <Text numeric variant="micro" weight="bold" tone="accentText" allowFontScaling={false}>
              {formatDate(start, 'time')}
            </Text>
          </View>
        )}
        <Levels {...layerProps} levels={levels} />
        <Caption
          instrument={instrument}
          basePrice={basePrice}
          summary={summary}
          elapsedMinutes={elapsedMinutes}
        />
      </View>
    </CameraContext>
  );
}

function LivePlot({ history, ...props }) {
  const { t } = useTranslation();
  const series = useCandleSeries({ symbol: props.instrument.symbol, frame: FRAME, history });
  if (series.length === 0) {
    return (
      <Text variant="secondary" tone="textSecondary" align="center" className="px-4">
        {t('chart.empty', { frame: FRAME })}
      </Text>
    );
  }
  return <Plot series={series} {...props} />;
}

/** The live M1 chart around the release at `time`, with the move from `basePrice`. Key it by symbol. */
export function ReleaseChart({ instrument, time, basePrice, summary }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const query = useCandleHistory({ symbol: instrument.symbol, frame: FRAME, limit: CANDLE_COUNT });
  if (!query.data && query.isError) {
    return <RetryNotice query={query} message={t('chart.loadError')} />;
  }
  return (
    <View
      testID="releaseChart"
      className="-mx-4 justify-center"
      style={[LEFT_TO_RIGHT, { height: PLOT_HEIGHT + TIME_AXIS_HEIGHT }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {query.data && width > 0 ? (
        <LivePlot
          instrument={instrument}
          history={query.data}
          width={width - PRICE_AXIS_WIDTH}
          start={getMinuteStart(time)}
          basePrice={basePrice}
          summary={summary}
        />
      ) : (
        <Skeleton className="px-4">
          <SkeletonBlock className="h-44" />
        </Skeleton>
      )}
    </View>
  );
}
