import { useTranslation } from 'react-i18next';

import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { useQuote } from '../../hooks/market/useQuotes';
import { i18n } from '../../i18n';
import { formatAmount, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { sizePosition } from '../../utils/calculators/positionSize';
import { formatPrice } from '../../utils/market/prices';
import { Notice } from '../common/Notice';
import { ResultCard } from './ResultCard';

const formatInline = (amount, currency, options) =>
  isolateLeftToRight(formatMoney(amount, currency, options));

function describeSize(size, instrument, currency) {
  if (!size) return { detail: i18n.t('calculators.stopTooFar') };
  const risk = formatInline(size.loss, currency);
  if (size.limit === 'minimum') return { detail: i18n.t('calculators.minimumLotRisk', { risk }) };
  const pipValue = formatInline(size.pipValue, currency, { showsTinyValues: true });
  const lines = [
    size.limit === 'maximum'
      ? i18n.t('calculators.cappedLots', { risk })
      : i18n.t('calculators.positionDetail', { risk, pipValue }),
    size.margin &&
      i18n.t('calculators.marginDetail', {
        price: isolateLeftToRight(formatPrice(size.stopPrice, instrument)),
        margin: formatInline(size.margin, currency),
      }),
  ];
  return {
    figure: formatAmount(size.lots),
    unit: i18n.t('calculators.lotsUnit'),
    detail: lines.filter(Boolean).join('\n'),
  };
}

/** `funds` has `currency` and, once they are known, `equity`, `freeMargin` and `leverage`. */
export function PositionResult({ form, instrument, funds }) {
  const { t } = useTranslation();
  const { currency, equity, freeMargin, leverage } = funds;
  const [baseCurrency, quoteCurrency] = instrument.symbol.split('/');
  const exchange = useExchangeRate(quoteCurrency, currency);
  const baseRate = useExchangeRate(baseCurrency, currency).rate;
  const quote = useQuote(instrument.symbol);
  const title = t('calculators.positionSize');

  if (!quote) {
    return <ResultCard title={title} exchange={{ from: baseCurrency, to: quoteCurrency }} />;
  }
  if (!equity || !form.numbers || !exchange.rate) {
    const result = equity ? null : { detail: t('calculators.enterBalance') };
    return <ResultCard title={title} result={result} exchange={exchange} />;
  }

  const { stopPips, riskPercent } = form.numbers;
  const riskAmount = form.numbers.riskAmount ?? riskPercent.times(equity).div(100);
  const { side } = form.values;
  const trade = { instrument, quote, side, stopPips, riskAmount, leverage };
  const size = sizePosition({ ...trade, exchange, baseRate });
  const result = riskAmount.gt(Math.max(equity, 0))
    ? { detail: t('calculators.riskAboveEquity', { amount: formatInline(equity, currency) }) }
    : describeSize(size, instrument, currency);
  return (
    <>
      <ResultCard title={title} result={result} exchange={exchange} />
      {result.figure && size.margin?.gt(freeMargin) && (
        <Notice
          tint="negative"
          message={t('calculators.marginExceeded', { amount: formatInline(freeMargin, currency) })}
        />
      )}
    </>
  );
}
