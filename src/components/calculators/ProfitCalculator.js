import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppForm } from '../../hooks/common/useAppForm';
import { usePricePrefill } from '../../hooks/market/usePricePrefill';
import { useQuote } from '../../hooks/market/useQuotes';
import { formatAmount, formatDecimal, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { calculatePipValue, calculateProfit, LOT_RULES } from '../../utils/calculators/calculators';
import { formatPrice, getChangeTone } from '../../utils/market/prices';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { ResultCard } from './ResultCard';
import { LotsField } from './TradeFields';

const EXAMPLE_MOVE_PIPS = 20;

function createExamplePrices(quote, instrument) {
  if (!quote) return { openPrice: '', closePrice: '' };
  return {
    openPrice: formatPrice(quote.bid, instrument),
    closePrice: formatPrice(quote.bid + EXAMPLE_MOVE_PIPS * instrument.pipSize, instrument),
  };
}

export function ProfitCalculator({ instrument, exchange, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const bid = useQuote(instrument.symbol)?.bid;
  const priceRules = { referenceValue: bid, maxDecimals: instrument.digits, max: 1_000_000 };
  const form = useAppForm({
    numberRules: { openPrice: priceRules, closePrice: priceRules, lots: LOT_RULES },
    defaultValues: { side: 'buy', openPrice: '', closePrice: '', lots: formatDecimal(1, 2) },
  });
  const { side } = form.values;
  usePricePrefill(form, instrument.symbol, (quote) => createExamplePrices(quote, instrument));

  const trade = form.numbers &&
    exchange.rate && { ...form.numbers, instrument, side, rate: exchange.rate };
  const profit = trade && calculateProfit(trade);
  const result = profit && {
    figure: formatAmount(profit.amount, { signed: true }),
    unit: exchange.to,
    tone: getChangeTone(profit.amount.round(2).toNumber()),
    detail: t('calculators.profitDetail', {
      pips: isolateLeftToRight(formatAmount(profit.pips, { decimals: 1 })),
      pipValue: isolateLeftToRight(
        formatMoney(calculatePipValue(trade), exchange.to, { showsTinyValues: true }),
      ),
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
