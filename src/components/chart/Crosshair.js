import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { formatCandleTime } from '../../i18n/candleTimes';
import { Anchor } from './Anchor';
import { ChartText } from './ChartText';
import { PriceLine } from './PriceLine';

const TIME_TAG_WIDTH = 132;

export const TimeLine = memo(function TimeLine({ offset, height, tone }) {
  const { colors } = useTheme();
  return (
    <Anchor offset={offset} style={{ left: -1 }}>
      <Svg width={2} height={height}>
        <Line x1={1} x2={1} y1={0} y2={height} stroke={colors[tone]} strokeDasharray="4 4" />
      </Svg>
    </Anchor>
  );
});

/** Lines through `candle` and through `price`, each tagged on its axis. */
export function Crosshair({ candle, price, height, geometry, instrument }) {
  const { width, frame } = geometry;
  return (
    <>
      <TimeLine offset={candle.offset} height={height} tone="text" />
      <PriceLine
        filled
        testID="crosshairPrice"
        tagShift={0}
        price={price}
        geometry={geometry}
        instrument={instrument}
        tone="text"
      />
      <Anchor
        testID="crosshairTime"
        offset={candle.offset}
        minX={TIME_TAG_WIDTH / 2}
        maxX={width - TIME_TAG_WIDTH / 2}
        style={{ left: -TIME_TAG_WIDTH / 2, top: height + 2, width: TIME_TAG_WIDTH }}
      >
        <View className="h-5 justify-center rounded-md bg-text">
          <ChartText weight="bold" tone="background" align="center">
            {formatCandleTime(candle.time, frame)}
          </ChartText>
        </View>
      </Anchor>
    </>
  );
}
