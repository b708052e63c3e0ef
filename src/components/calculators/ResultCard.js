import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useIsQuoteOld } from '../../hooks/market/useQuotes';
import { formatDate } from '../../i18n/dates';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

/**
 * Shows a `result` of `{ figure, unit, detail, tone? }`, or of `{ detail }` alone. Without one it
 * shows the cause: `exchange`, from useExchangeRate, has no rate, or else a field is invalid.
 */
export function ResultCard({ title, result, exchange }) {
  const { t } = useTranslation();
  const { from, to, rate, oldestQuote } = exchange;
  const isOld = useIsQuoteOld(oldestQuote);
  const isOffline = useIsOffline();
  const missingReason = rate ? t('calculators.incomplete') : t('calculators.noRate', { from, to });

  return (
    <Card testID="result" className="min-h-[124px] items-center justify-center gap-1 p-4">
      <Text variant="secondary" tone="textSecondary">
        {title}
      </Text>
      {result?.figure && <Figure value={result.figure} unit={result.unit} tone={result.tone} />}
      <Text variant="secondary" tone={result?.figure ? 'textSecondary' : 'text'} align="center">
        {result?.detail ?? missingReason}
      </Text>
      {result && oldestQuote && (isOld || isOffline) && (
        <Pill
          tint="accent"
          label={t('calculators.oldRates', { time: formatDate(oldestQuote.time, 'dayMonthTime') })}
          className="mt-1"
        />
      )}
    </Card>
  );
}
