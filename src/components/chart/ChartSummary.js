import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCandleHistory, useCandleSeries } from '../../hooks/chart/useCandles';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatPrice, NO_VALUE } from '../../utils/market/prices';
import { Text } from '../common/Text';
import { DayChange } from '../market/Change';
import { MarketStatus } from '../market/MarketStatus';
import { Price } from '../market/Price';
import { Spread } from '../market/Spread';

function DayFigures({ instrument }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const quote = useQuote(symbol);
  const tone = useIsStale(quote) ? 'textSecondary' : 'text';
  const { data: history = [] } = useCandleHistory({ symbol, frame: 'D1', limit: 1 });
  const days = useCandleSeries({ symbol, frame: 'D1', history });
  const today = days.getCandle(days.length - 1);
  const rows = [
    [t('markets.ask'), quote?.ask],
    [t('chart.dayHigh'), today?.h],
    [t('chart.dayLow'), today?.l],
  ];

  return rows.map(([label, price]) => (
    <View key={label} accessible className="flex-row items-center justify-end gap-2">
      <Text variant="caption" tone="textSecondary" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Text numeric variant="caption" weight="bold" tone={tone} align="end">
        {price ? formatPrice(price, instrument) : NO_VALUE}
      </Text>
    </View>
  ));
}

/** The live bid and the day's figures, above the chart. */
export function ChartSummary({ instrument }) {
  return (
    <View className="gap-0.5 px-4">
      <View className="flex-row items-center gap-3">
        <Price instrument={instrument} size={26} />
        <View className="flex-1">
          <DayFigures instrument={instrument} />
        </View>
      </View>
      <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
        <DayChange symbol={instrument.symbol} variant="secondary" />
        <Spread detailed instrument={instrument} />
        <View className="grow" />
        <MarketStatus symbol={instrument.symbol} />
      </View>
    </View>
  );
}
