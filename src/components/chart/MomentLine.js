import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { FRAME_DURATIONS } from '../../utils/chart/frames';

/** A dashed line behind the candle that contains `moment`, while that candle is visible. */
export function MomentLine({ moment, frame, geometry }) {
  const { colors } = useTheme();
  const { candles, width, height } = geometry;
  const candle = candles.find(
    ({ time }) => time <= moment && moment < time + FRAME_DURATIONS[frame],
  );
  if (!candle || candle.x > width) return null;
  return (
    <Svg width={2} height={height} style={{ position: 'absolute', left: candle.x - 1, top: 0 }}>
      <Line x1={1} x2={1} y1={0} y2={height} stroke={colors.textSecondary} strokeDasharray="3 3" />
    </Svg>
  );
}
