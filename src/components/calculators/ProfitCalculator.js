import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppForm } from '../../hooks/common/useAppForm';
import { useQuote } from '../../hooks/market/useQuotes';
import { formatAmount, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { calculatePipValue, calculateProfit, LOT_RULES } from '../../utils/calculators/calculators';
import { formatPrice, getChangeTone } from '../../utils/market/prices';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { ResultCard } from './ResultCard';
import { LotsField } from './TradeFields';

const EXAMPLE_MOVE_PIPS = 20;

export function ProfitCalculator({ instrument, exchange, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const bid = useQuote(instrument.symbol)?.bid;
  const priceRules = { referenceValue: bid, maxDecimals: instrument.digits, max: 1_000_000 };
  const form = useAppForm({
    numberRules: { openPrice: priceRules, closePrice: priceRules, lots: LOT_RULES },
    defaultValues: { side: 'buy', openPrice: '', closePrice: '', lots: '1.00' },
  });

  const { side } = form.values;

  const fillPrices = useEffectEvent(() => {
    form.setValue('openPrice', formatPrice(bid, instrument));
    form.setValue(
      'closePrice',
      formatPrice(bid + EXAMPLE_MOVE_PIPS * instrument.pipSize, instrument),
    );
  });
  const hasQuote = bid !== undefined;
  useEffect(() => {
    if (hasQuote) fillPrices();
  }, [instrument.symbol, hasQuote]);

  const trade = form.numbers &&
    exchange.rate && { ...form.numbers, instrument, side, rate: exchange.rate };
  const profit = trade && calculateProfit(trade);
  const result = profit && {
    figure: formatAmount(profit.amount, { signed: true }),
    unit: exchange.to,
    tone: getChangeTone(profit.amount.round(2).toNumber()),
    detail: t('calculators.profitDetail', {
      pips: isolateLeftToRight(formatAmount(profit.pips, { decimals: 1 })),
      pipValue: isolateLeftToRight(formatMoney(calculatePipValue(trade), exchange.to)),
    }),
  };
  const sides = [
    { value: 'buy', label: t('calculators.buy') },
    { value: 'sell', label: t('calculators.sell') },
  ];

  return (
    <>
      <ResultCard
        title={result?.tone === 'negative' ? t('calculators.loss') : t('calculators.profit')}
        result={result}
        exchange={exchange}
      />
      {instrumentField}
      <SegmentedControl
        options={sides}
        value={side}
        onChange={(value) => form.setValue('side', value)}
      />
      <View className="flex-row gap-3">
        <NumberField
          {...form.getFieldProps('openPrice')}
          label={t('calculators.openPrice')}
          className="flex-1"
        />
        <NumberField
          {...form.getFieldProps('closePrice')}
          label={t('calculators.closePrice')}
          className="flex-1"
        />
      </View>
      <LotsField form={form} />
      {currencyField}
    </>
  );
}
