import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { buildBodyPath, buildRangePath, buildTickPath } from '../../utils/chart/chartGeometry';

const BODY_WIDTH_RATIO = 0.68;

/** Candlesticks or bars, as four paths however many candles are visible. */
export function CandleSeries({ geometry, style }) {
  const { colors } = useTheme();
  const { candles, candleWidth, width, height } = geometry;
  const isBar = style === 'bar';
  const lineWidth = isBar && candleWidth > 5 ? 1.5 : 1;
  const candlesByTone = {
    positive: candles.filter(({ o, c }) => c >= o),
    negative: candles.filter(({ o, c }) => c < o),
  };

  return (
    <Svg width={width} height={height}>
      {Object.entries(candlesByTone).map(([tone, group]) => (
        <G key={tone} stroke={colors[tone]} fill="none">
          <Path d={buildRangePath(group, geometry)} strokeWidth={lineWidth} />
          <Path
            testID={`${style}:${tone}`}
            d={isBar ? buildTickPath(group, geometry) : buildBodyPath(group, geometry)}
            strokeWidth={isBar ? lineWidth : candleWidth * BODY_WIDTH_RATIO}
          />
        </G>
      ))}
    </Svg>
  );
}
