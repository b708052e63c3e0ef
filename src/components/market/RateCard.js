import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASS_NAME } from '../common/Card';
import { Text } from '../common/Text';
import { DayChange } from './Change';
import { ChartLink } from './ChartLink';
import { InstrumentIcon } from './InstrumentIcon';
import { Price } from './Price';
import { InstrumentSparkline } from './Sparkline';

function LabelledPrice({ instrument, side, className }) {
  const { t } = useTranslation();
  return (
    <View className={className}>
      <Text variant="micro" weight="regular" tone="textSecondary">
        {t(`markets.${side}`)}
      </Text>
      <Price instrument={instrument} side={side} size={12} />
    </View>
  );
}

export function RateCard({ instrument }) {
  const { symbol } = instrument;
  return (
    <ChartLink instrument={instrument} className={`${CARD_CLASS_NAME} min-w-[160px] gap-1.5 p-3`}>
      <View className="flex-row items-center gap-2">
        <InstrumentIcon symbol={symbol} size={28} />
        <Text numeric variant="label" weight="bold">
          {symbol}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <DayChange symbol={symbol} />
        <InstrumentSparkline symbol={symbol} width={60} height={24} />
      </View>
      <View className="flex-row justify-between gap-3">
        <LabelledPrice instrument={instrument} side="bid" className="items-start" />
        <LabelledPrice instrument={instrument} side="ask" className="items-end" />
      </View>
    </ChartLink>
  );
}
