import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { Text } from '../common/Text';
import { DayChangeWithPips } from './Change';
import { ChartLink } from './ChartLink';
import { InstrumentIcon } from './InstrumentIcon';
import { Price } from './Price';
import { RangeAndSpread } from './RangeAndSpread';
import { InstrumentSparkline } from './Sparkline';

const PRICE_COLUMNS_WIDTH = 152;
const MIN_WIDTH_FOR_ICON = 360;
const MIN_WIDTH_FOR_SPARKLINE = 385;
const LINK_STYLE = { flex: 1 };

/** The row's columns at this window width and text size. */
export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FIGURE_SCALE);
  return {
    priceColumnsWidth: PRICE_COLUMNS_WIDTH * scale,
    hasIcon: width >= MIN_WIDTH_FOR_ICON * scale,
    hasSparkline: width >= MIN_WIDTH_FOR_SPARKLINE * scale,
  };
}

/** One instrument's live row. `renderAction(symbol)` returns the 44-point control at its end. */
export const MarketRow = memo(function MarketRow({ instrument, renderAction }) {
  const { symbol } = instrument;
  const { priceColumnsWidth, hasIcon, hasSparkline } = useRowLayout();
  return (
    <View className="mx-4 flex-row items-center border-b border-border">
      <ChartLink
        instrument={instrument}
        style={LINK_STYLE}
        className="min-h-[54px] flex-row items-center gap-1.5 py-1"
      >
        {hasIcon && <InstrumentIcon symbol={symbol} size={30} />}
        <View className="flex-1 items-start gap-0.5">
          <View className="flex-row items-center justify-between self-stretch">
            <Text numeric variant="label" weight="bold" numberOfLines={1}>
              {symbol}
            </Text>
            {hasSparkline && <InstrumentSparkline symbol={symbol} width={44} height={20} />}
          </View>
          <DayChangeWithPips instrument={instrument} />
        </View>
        <View className="gap-0.5" style={{ width: priceColumnsWidth }}>
          <View className="flex-row gap-1">
            <View className="flex-1">
              <Price boxed instrument={instrument} side="bid" size={12.5} />
            </View>
            <View className="flex-1">
              <Price boxed instrument={instrument} side="ask" size={12.5} />
            </View>
          </View>
          <RangeAndSpread instrument={instrument} />
        </View>
      </ChartLink>
      <View className="-me-3">{renderAction(symbol)}</View>
    </View>
  );
});
