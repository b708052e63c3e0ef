import { I18nManager, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { useTheme } from '../../hooks/common/useTheme';
import { clamp } from '../../utils/common/clamp';

/** gifted-charts draws a value this many points above where its scale puts it. */
const LIBRARY_OFFSET = 1;

/** The closes as a line. gifted-charts gets points, not prices, so it shares the chart's scale. */
export function LineSeries({ geometry }) {
  const { colors } = useTheme();
  const { candles, candleWidth, height, getY } = geometry;
  const data = candles.map(({ c }) => ({ value: clamp(height - getY(c), 0, height) }));
  const width = candles.length * candleWidth;
  // In a right-to-left app gifted-charts mirrors its drawing, which ends in one empty column.
  // Reversed data, one column further left, cancels that.
  const isMirrored = I18nManager.isRTL;
  const left = candles[0].x - (isMirrored ? candleWidth : 0);

  return (
    <View testID="line" style={{ position: 'absolute', left, top: LIBRARY_OFFSET, width }}>
      <LineChart
        data={isMirrored ? data.reverse() : data}
        width={width}
        height={height}
        maxValue={height}
        spacing={candleWidth}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        areaChart
        thickness={2}
        color={colors.accentText}
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.28}
        endOpacity={0}
      />
    </View>
  );
}
