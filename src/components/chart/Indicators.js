import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { buildLinePath } from '../../utils/chart/chartGeometry';
import { PRICE_AXIS_WIDTH } from './Axes';
import { ChartText } from './ChartText';
import { Canvas, Layer } from './Layer';
import { IndicatorReadout } from './Legend';

const PANE_TOP_PADDING_RATIO = 0.2;
const PANE_BOTTOM_PADDING = 4;
const RSI_RANGE = { high: 90, low: 10 };
const RSI_BAND = [70, 30];

/** Returns `{ x, values }` for each drawn candle at which `indicator` has values. */
function listPoints(indicator, { candles, series }) {
  return candles
    .map(({ x, index }) => ({ x, values: indicator.getValues(series, index) }))
    .filter(({ values }) => values);
}

const buildValuePath = (points, valueIndex, getY) =>
  buildLinePath(points.map(({ x, values }) => ({ x, y: getY(values[valueIndex]) })));

/** The SVG paths of the indicators that share the price scale. */
export function OverlayPaths({ overlays, geometry }) {
  const { colors } = useTheme();
  return overlays.map((indicator) => {
    const points = listPoints(indicator, geometry);
    const lines = points[0]?.values.map((_, index) => buildValuePath(points, index, geometry.getY));
    return (
      <Path
        key={indicator.id}
        d={lines?.join('') ?? ''}
        fill="none"
        stroke={colors[indicator.tone]}
        strokeWidth={indicator.kind === 'bollinger' ? 1 : 1.4}
      />
    );
  });
}

/** Returns the pane's `getY`, and the `guides`: the values that its axis names. */
function createPaneScale(kind, points, { width }, height) {
  const visibleValues = points.flatMap(({ x, values }) => (x >= 0 && x <= width ? values : []));
  const values = kind === 'rsi' ? [...visibleValues, ...Object.values(RSI_RANGE)] : visibleValues;
  const [high, low] = values.length > 0 ? [Math.max(...values), Math.min(...values)] : [0, 0];
  const topPadding = height * PANE_TOP_PADDING_RATIO;
  const pointsPerUnit = (height - topPadding - PANE_BOTTOM_PADDING) / (high - low || 1);
  const guides = { rsi: RSI_BAND, macd: [0], atr: values.length > 0 ? [high] : [] }[kind];
  return { guides, getY: (value) => topPadding + (high - value) * pointsPerUnit };
}

const PaneAxis = memo(function PaneAxis({ text, y, left }) {
  const style = { position: 'absolute', left, top: y - 8, width: PRICE_AXIS_WIDTH };
  return (
    <ChartText numeric aria-hidden align="center" style={style}>
      {text}
    </ChartText>
  );
});

/** An indicator on a scale of its own, from `top` down, with its values at the candle `index`. */
export function Pane({ indicator, geometry, top, height, index, instrument }) {
  const { colors } = useTheme();
  const { kind, tone } = indicator;
  const { width, series, candleWidth } = geometry;
  const points = listPoints(indicator, geometry);
  const { guides, getY } = createPaneScale(kind, points, geometry, height);
  const digits = kind === 'rsi' ? 1 : instrument.digits;
  const [bandTop, bandBottom] = RSI_BAND.map(getY);
  const bandStyle = { top: bandTop, height: bandBottom - bandTop, backgroundColor: colors[tone] };

  return (
    <View
      cssInterop={false}
      pointerEvents="none"
      style={{ position: 'absolute', left: 0, right: 0, top, height }}
    >
      <View cssInterop={false} style={{ height: 1, backgroundColor: colors.border }} />
      {kind === 'rsi' && (
        <View
          cssInterop={false}
          style={{ position: 'absolute', width, opacity: 0.1, ...bandStyle }}
        />
      )}
      <Layer geometry={geometry} height={height}>
        <Canvas geometry={geometry} height={height}>
          {kind === 'macd' && (
            <>
              <Path
                d={points.map(({ x, values }) => `M${x} ${getY(0)}V${getY(values[2])}`).join('')}
                stroke={colors.textSecondary}
                strokeOpacity={0.5}
                strokeWidth={candleWidth * 0.6}
              />
              <Path d={buildValuePath(points, 1, getY)} fill="none" stroke={colors.seriesOrange} />
            </>
          )}
          <Path
            d={buildValuePath(points, 0, getY)}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={1.3}
          />
        </Canvas>
      </Layer>
      {guides.map((value) => (
        <PaneAxis
          key={value}
          text={value.toFixed(kind === 'atr' ? digits : 0)}
          y={getY(value)}
          left={width}
        />
      ))}
      <View
        cssInterop={false}
        style={{ position: 'absolute', left: 16, top: 2, backgroundColor: colors.background }}
      >
        <IndicatorReadout indicator={indicator} series={series} index={index} digits={digits} />
      </View>
    </View>
  );
}
