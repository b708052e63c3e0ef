import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { buildBodyPath, buildRangePath, buildTickPath } from '../../utils/chart/chartGeometry';

const BODY_WIDTH_RATIO = 0.68;

/** Candlesticks or bars, as four paths of a Canvas however many candles are drawn. */
export function CandleSeries({ geometry, style }) {
  const { colors } = useTheme();
  const { candles, candleWidth } = geometry;
  const isBar = style === 'bar';
  const lineWidth = isBar && candleWidth > 5 ? 1.5 : 1;
  const candlesByTone = {
    positive: candles.filter(({ o, c }) => c >= o),
    negative: candles.filter(({ o, c }) => c < o),
  };

  return Object.entries(candlesByTone).map(([tone, group]) => (
    <Fragment key={tone}>
      <Path d={buildRangePath(group, geometry)} stroke={colors[tone]} strokeWidth={lineWidth} />
      <Path
        testID={`${style}:${tone}`}
        d={isBar ? buildTickPath(group, geometry) : buildBodyPath(group, geometry)}
        stroke={colors[tone]}
        strokeWidth={isBar ? lineWidth : candleWidth * BODY_WIDTH_RATIO}
      />
    </Fragment>
  ));
}
