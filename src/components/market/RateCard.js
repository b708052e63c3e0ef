import { memo } from 'react';
import { View } from 'react-native';

import { CARD_CLASS_NAME } from '../common/Card';
import { Text } from '../common/Text';
import { DayChange } from './Change';
import { ChartLink } from './ChartLink';
import { InstrumentIcon } from './InstrumentIcon';
import { Price } from './Price';
import { InstrumentSparkline } from './Sparkline';

export const RateCard = memo(function RateCard({ instrument }) {
  const { symbol } = instrument;
  return (
    <ChartLink
      instrument={instrument}
      className={`${CARD_CLASS_NAME} min-w-[140px] gap-0.5 px-2.5 py-2`}
    >
      <View className="flex-row items-center gap-1.5">
        <InstrumentIcon symbol={symbol} size={22} />
        <Text numeric variant="secondary" weight="bold">
          {symbol}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <DayChange symbol={symbol} />
        <InstrumentSparkline symbol={symbol} width={46} height={20} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Price instrument={instrument} side="bid" size={12} />
        <Price instrument={instrument} side="ask" size={12} />
      </View>
    </ChartLink>
  );
});
