import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { useSparkline } from '../../hooks/market/useSparkline';
import { getChangeTone } from '../../utils/market/prices';

const STROKE_WIDTH = 1.5;

function buildPoints(values, width, height) {
  const min = Math.min(...values);
  const range = Math.max(...values) - min || 1;
  const getY = (value) => STROKE_WIDTH + (1 - (value - min) / range) * (height - 2 * STROKE_WIDTH);
  return values
    .map(
      (value, index) =>
        `${((index * width) / (values.length - 1)).toFixed(1)},${getY(value).toFixed(1)}`,
    )
    .join(' ');
}

/** A small curve of `values` with no axes. */
export const Sparkline = memo(function Sparkline({ values, tone, width, height }) {
  const color = useTheme().colors[tone];
  const points = values?.length > 1 && buildPoints(values, width, height);
  return (
    <View aria-hidden style={{ width, height }}>
      {points && (
        <Svg width={width} height={height}>
          <Polygon
            points={`0,${height} ${points} ${width},${height}`}
            fill={color}
            opacity={0.12}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

/** The last day of `symbol`, in the colour of its daily change. */
export function InstrumentSparkline({ symbol, width, height }) {
  const quote = useQuote(symbol);
  const tone = useIsStale(quote) ? 'textSecondary' : getChangeTone(quote?.changePct);
  return <Sparkline values={useSparkline(symbol)} tone={tone} width={width} height={height} />;
}
