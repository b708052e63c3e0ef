import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { formatDate } from '../../i18n/dates';
import { listPriceTicks, listTimeTicks } from '../../utils/chart/chartTicks';
import { formatPrice } from '../../utils/market/prices';
import { Text } from '../common/Text';

export const PRICE_AXIS_WIDTH = 66;
export const TIME_AXIS_HEIGHT = 24;
const LABEL_HEIGHT = 15;
const TAG_CLEARANCE = 17;
const TIME_LABEL_WIDTH = 64;

const AxisLabel = memo(function AxisLabel({ text, numeric }) {
  return (
    <Text
      numeric={numeric}
      variant="micro"
      weight="regular"
      tone="textSecondary"
      align="center"
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
});

/** The grid and the labels of both axes. A label gives way to the tag of any of `taggedPrices`. */
export function Axes({ geometry, instrument, frame, taggedPrices }) {
  const { colors } = useTheme();
  const { width, height } = geometry;
  const priceTicks = listPriceTicks(geometry, instrument.digits).filter(
    ({ y }) => y > LABEL_HEIGHT / 2 && y < height - LABEL_HEIGHT / 2,
  );
  const timeTicks = listTimeTicks(geometry, frame).filter(
    ({ x }) => x > TIME_LABEL_WIDTH / 3 && x < width,
  );
  const isUncovered = ({ y }) =>
    taggedPrices.every((price) => Math.abs(geometry.getY(price) - y) > TAG_CLEARANCE);
  const gridPath = [
    ...priceTicks.map(({ y }) => `M0 ${y}h${width}`),
    ...timeTicks.map(({ x }) => `M${x} 0v${height}`),
  ].join('');

  return (
    <View className="absolute inset-0">
      <Svg width={width} height={height}>
        <Path d={gridPath} stroke={colors.border} strokeOpacity={0.6} />
      </Svg>
      {priceTicks.filter(isUncovered).map(({ price, y }) => (
        <View
          key={price}
          style={{
            position: 'absolute',
            left: width,
            top: y - LABEL_HEIGHT / 2,
            width: PRICE_AXIS_WIDTH,
          }}
        >
          <AxisLabel numeric text={formatPrice(price, instrument)} />
        </View>
      ))}
      {timeTicks.map(({ date, style, x }) => (
        <View
          key={date.getTime()}
          testID="timeLabel"
          style={{
            position: 'absolute',
            left: x - TIME_LABEL_WIDTH / 2,
            top: height + 4,
            width: TIME_LABEL_WIDTH,
          }}
        >
          <AxisLabel text={formatDate(date, style)} />
        </View>
      ))}
    </View>
  );
}
