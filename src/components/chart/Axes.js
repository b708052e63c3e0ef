import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/common/useTheme';
import { formatDate } from '../../i18n/dates';
import { listGridPrices, listTimeTicks } from '../../utils/chart/chartTicks';
import { formatPrice } from '../../utils/market/prices';
import { Anchor } from './Anchor';
import { ChartText } from './ChartText';

export const PRICE_AXIS_WIDTH = 66;
export const TIME_AXIS_HEIGHT = 24;
const LABEL_HEIGHT = 16;
const TIME_LABEL_WIDTH = 64;

function useGridStyle() {
  return { backgroundColor: useTheme().colors.border, opacity: 0.55 };
}

const PriceTick = memo(function PriceTick({ price, text, width }) {
  const style = { top: -LABEL_HEIGHT / 2, height: LABEL_HEIGHT, flexDirection: 'row' };
  return (
    <Anchor testID="priceTick" price={price} style={{ ...style, alignItems: 'center' }}>
      <View cssInterop={false} style={{ ...useGridStyle(), width, height: 1 }} />
      <ChartText numeric align="center" style={{ width: PRICE_AXIS_WIDTH }}>
        {text}
      </ChartText>
    </Anchor>
  );
});

const TimeTick = memo(function TimeTick({ offset, text, height }) {
  const style = { left: -TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH, gap: 4 };
  return (
    <Anchor testID="timeLabel" offset={offset} style={{ ...style, alignItems: 'center' }}>
      <View cssInterop={false} style={{ ...useGridStyle(), width: 1, height }} />
      <ChartText>{text}</ChartText>
    </Anchor>
  );
});

/**
 * The grid and the labels of both axes; the time axis is below `height`. A label gives way to the
 * tag of any of the arranged `levels`, and to a time label at `taggedX`.
 */
export function Axes({ geometry, instrument, frame, levels, taggedX, height = geometry.height }) {
  const { width, originIndex, getX, getY } = geometry;
  const isCovered = (price) =>
    levels.some(
      ({ tagBox }) =>
        tagBox &&
        getY(price) + LABEL_HEIGHT / 2 > tagBox.top &&
        getY(price) - LABEL_HEIGHT / 2 < tagBox.bottom,
    );
  const isTimeCovered = (offset) =>
    Math.abs(getX(originIndex + offset) - taggedX) < TIME_LABEL_WIDTH;

  return (
    <View cssInterop={false} aria-hidden style={{ position: 'absolute', left: 0, top: 0 }}>
      <View
        cssInterop={false}
        style={{ width, height: height + TIME_AXIS_HEIGHT, overflow: 'hidden' }}
      >
        {listTimeTicks(geometry, frame).map(({ date, style, offset }) => (
          <TimeTick
            key={date.getTime()}
            offset={offset}
            text={isTimeCovered(offset) ? '' : formatDate(date, style)}
            height={height}
          />
        ))}
      </View>
      {listGridPrices(geometry, instrument.digits).map((price) => (
        <PriceTick
          key={price}
          price={price}
          text={isCovered(price) ? '' : formatPrice(price, instrument)}
          width={width}
        />
      ))}
    </View>
  );
}
