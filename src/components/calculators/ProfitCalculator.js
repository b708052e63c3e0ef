import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { usePricePrefill } from '../../hooks/market/usePricePrefill';
import { formatAmount, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { calculatePipValue, calculateProfit } from '../../utils/calculators/calculators';
import { formatPrice, getChangeTone } from '../../utils/market/prices';
import { NumberField } from '../common/NumberField';
import { ResultCard } from './ResultCard';
import { LotsField, SideField } from './TradeFields';

export const PRICE_NAMES = ['openPrice', 'closePrice'];
const EXAMPLE_MOVE_PIPS = 20;

function createExamplePrices(quote, instrument) {
  if (!quote) return { openPrice: '', closePrice: '' };
  return {
    openPrice: formatPrice(quote.bid, instrument),
    closePrice: formatPrice(quote.bid + EXAMPLE_MOVE_PIPS * instrument.pipSize, instrument),
  };
}

export function ProfitCalculator({ form, instrument, currency, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const exchange = useExchangeRate(instrument.symbol.split('/')[1], currency);
  const { side } = form.values;
  usePricePrefill(form, instrument.symbol, (quote) =>
    PRICE_NAMES.some((name) => form.getFieldState(name).isDirty)
      ? {}
      : createExamplePrices(quote, instrument),
  );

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

  return (
    <>
      <ResultCard
        title={result?.tone === 'negative' ? t('calculators.loss') : t('calculators.profit')}
        result={result}
        exchange={exchange}
      />
      {instrumentField}
      <SideField form={form} />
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
