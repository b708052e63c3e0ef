import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { formatCandleTime } from '../../i18n/candleTimes';
import { clamp } from '../../utils/common/clamp';
import { Text } from '../common/Text';
import { PriceLine } from './PriceLine';

const TIME_TAG_WIDTH = 132;

/** Lines through `candle` and through the price at `y`, each tagged on its axis. */
export function Crosshair({ candle, y, geometry, instrument, frame }) {
  const { colors } = useTheme();
  const { width, height } = geometry;
  return (
    <>
      <Svg width={2} height={height} style={{ position: 'absolute', left: candle.x - 1, top: 0 }}>
        <Line x1={1} x2={1} y1={0} y2={height} stroke={colors.text} strokeDasharray="4 4" />
      </Svg>
      <PriceLine
        price={geometry.getPrice(clamp(y, 1, height - 1))}
        geometry={geometry}
        instrument={instrument}
        tone="text"
      />
      <View
        testID="crosshairTime"
        className="absolute h-5 justify-center rounded-md bg-text"
        style={{
          left: clamp(candle.x - TIME_TAG_WIDTH / 2, 2, width - TIME_TAG_WIDTH),
          top: height + 2,
          width: TIME_TAG_WIDTH,
        }}
      >
        <Text
          variant="micro"
          weight="bold"
          tone="background"
          align="center"
          allowFontScaling={false}
        >
          {formatCandleTime(candle.time, frame)}
        </Text>
      </View>
    </>
  );
}
