import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { formatPercent } from '../../i18n/numbers';
import { listPriceTicks } from '../../utils/chart/chartTicks';
import { createCurveGeometry } from '../../utils/strategies/returnCurve';
import { LineSeries } from '../chart/LineSeries';
import { Text } from '../common/Text';

export const PLOT_HEIGHT = 170;
export const AXIS_WIDTH = 48;
const LABEL_HEIGHT = 15;
const DRAG_THRESHOLD = 6;

const GridAndLine = memo(function GridAndLine({ geometry }) {
  const { width, height } = geometry;
  const ticks = listPriceTicks(geometry, 1);
  const decimals = ticks.every(({ price }) => Number.isInteger(price)) ? 0 : 1;
  return (
    <>
      {ticks.map(({ price, y }) => (
        <View
          key={price}
          className="absolute w-full flex-row items-center"
          style={{ top: y - LABEL_HEIGHT / 2, height: LABEL_HEIGHT }}
        >
          <View className="h-px bg-border" style={{ width }} />
          <Text
            numeric
            variant="micro"
            tone="textSecondary"
            align="center"
            allowFontScaling={false}
            className="flex-1"
          >
            {formatPercent(price, decimals)}
          </Text>
        </View>
      ))}
      <View className="overflow-hidden" style={{ width, height }}>
        <LineSeries geometry={{ ...geometry, ...geometry.line }} />
      </View>
    </>
  );
});

function Marker({ geometry, index }) {
  const { colors } = useTheme();
  const { x, c } = geometry.candles[index];
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Line x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.text} strokeDasharray="4 4" />
        <Circle cx={x} cy={geometry.getY(c)} r={4} fill={colors.accentText} />
      </Svg>
    </View>
  );
}

/** Draws `points`. A horizontal drag calls `onSelect` with an index, and with null when it ends. */
export function ReturnPlot({ points, width, label, selectedIndex, onSelect }) {
  const geometry = useMemo(
    () => createCurveGeometry(points, width - AXIS_WIDTH, PLOT_HEIGHT),
    [points, width],
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ x }) => onSelect(geometry.getIndexAt(x)))
        .onFinalize(() => onSelect(null)),
    [geometry, onSelect],
  );

  return (
    <>
      <View aria-hidden>
        <GridAndLine geometry={geometry} />
        {geometry.candles[selectedIndex] && <Marker geometry={geometry} index={selectedIndex} />}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          className="absolute inset-0"
        />
      </GestureDetector>
    </>
  );
}
