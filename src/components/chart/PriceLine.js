import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { clamp } from '../../utils/common/clamp';
import { formatPrice } from '../../utils/market/prices';
import { Text } from '../common/Text';
import { PRICE_AXIS_WIDTH } from './Axes';

const TAG_HEIGHT = 20;

/**
 * A dashed level with its tag on the price axis. Outside the visible range it is hidden, unless
 * `pinned`, which keeps the tag at the nearest edge.
 */
export function PriceLine({
  price,
  geometry,
  instrument,
  tone,
  dash = '4 4',
  pinned = false,
  testID,
}) {
  const { colors } = useTheme();
  const { width, height } = geometry;
  const y = geometry.getY(price);
  const isInRange = y >= 0 && y <= height;
  if (!isInRange && !pinned) return null;

  return (
    <>
      {isInRange && (
        <Svg width={width} height={2} style={{ position: 'absolute', left: 0, top: y - 1 }}>
          <Line x1={0} x2={width} y1={1} y2={1} stroke={colors[tone]} strokeDasharray={dash} />
        </Svg>
      )}
      <View
        testID={testID}
        className="absolute justify-center rounded-md"
        style={{
          left: width + 2,
          top: clamp(y - TAG_HEIGHT / 2, 0, height - TAG_HEIGHT),
          width: PRICE_AXIS_WIDTH - 4,
          height: TAG_HEIGHT,
          backgroundColor: colors[tone],
        }}
      >
        <Text
          numeric
          variant="micro"
          weight="bold"
          tone="background"
          align="center"
          allowFontScaling={false}
        >
          {formatPrice(price, instrument)}
        </Text>
      </View>
    </>
  );
}
