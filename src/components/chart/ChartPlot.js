import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useChartGestures } from '../../hooks/chart/useChartGestures';
import { createGeometry } from '../../utils/chart/chartGeometry';
import { IconButton } from '../common/IconButton';
import { Axes, PRICE_AXIS_WIDTH, TIME_AXIS_HEIGHT } from './Axes';
import { BidLine } from './BidLine';
import { CandleSeries } from './CandleSeries';
import { Crosshair } from './Crosshair';
import { LineSeries } from './LineSeries';
import { Markers } from './Markers';
import { MomentLine } from './MomentLine';
import { OhlcReadout, READOUT_HEIGHT } from './OhlcReadout';
import { PriceLine } from './PriceLine';

/** Older history is requested when fewer candles than this remain left of the plot. */
const PREFETCH_CANDLE_COUNT = 100;

/** Draws a non-empty `series` in `size`. With a `moment` the series ends in the past. */
export function ChartPlot({
  instrument,
  frame,
  style,
  series,
  size,
  levels,
  moment,
  hasMarkers,
  onSelectCluster,
  onNearOldest,
  onLeaveMoment,
}) {
  const { t } = useTranslation();
  const width = size.width - PRICE_AXIS_WIDTH;
  const height = size.height - READOUT_HEIGHT - TIME_AXIS_HEIGHT;
  const { viewport, crosshair, gesture, showLatest } = useChartGestures({
    series,
    width,
    initialTime: moment,
  });
  const geometry = createGeometry({
    series,
    viewport,
    width,
    height,
    pipSize: Number(instrument.pipSize),
  });
  const readoutCandle = crosshair ? geometry.getCandleAt(crosshair.x) : geometry.candles.at(-1);
  const { o, h, l, c } = readoutCandle;
  const lastCandle = series.getCandle(series.length - 1);
  const layerProps = { geometry, instrument };

  useEffect(() => {
    if (geometry.firstIndex < PREFETCH_CANDLE_COUNT) onNearOldest();
  }, [geometry.firstIndex, onNearOldest]);

  return (
    <View className="absolute inset-0">
      <OhlcReadout o={o} h={h} l={l} c={c} instrument={instrument} />
      <View className="flex-1">
        <Axes
          {...layerProps}
          frame={frame}
          taggedPrices={moment ? levels : [...levels, lastCandle.c]}
        />
        {Boolean(moment) && <MomentLine moment={moment} frame={frame} geometry={geometry} />}
        <View className="overflow-hidden" style={{ width, height }}>
          {style === 'line' ? (
            <LineSeries geometry={geometry} />
          ) : (
            <CandleSeries geometry={geometry} style={style} />
          )}
        </View>
        {[...new Set(levels)].map((price) => (
          <PriceLine
            key={price}
            {...layerProps}
            testID="alertLevel"
            price={price}
            tone="accentText"
          />
        ))}
        {!moment && <BidLine {...layerProps} openPrice={lastCandle.o} />}
        {crosshair && (
          <Crosshair {...layerProps} candle={readoutCandle} y={crosshair.y} frame={frame} />
        )}
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('chart.label', {
              symbol: instrument.symbol,
              frame,
              style: t(`chart.styles.${style}`),
            })}
            collapsable={false}
            className="absolute inset-0"
          />
        </GestureDetector>
        {hasMarkers && <Markers {...layerProps} frame={frame} onSelectCluster={onSelectCluster} />}
        {(Boolean(moment) || viewport.anchorTime !== null) && (
          <View style={{ position: 'absolute', left: width - 52, top: height - 96 }}>
            <IconButton
              icon={ChevronsRight}
              label={t('chart.showLatest')}
              onPress={moment ? onLeaveMoment : showLatest}
              className="border border-border"
            />
          </View>
        )}
      </View>
    </View>
  );
}
