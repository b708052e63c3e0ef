import { useTranslation } from 'react-i18next';

import { useQuoteStore } from '../../stores/quoteStore';
import { convertToPips, NO_VALUE } from '../../utils/prices';
import { Text } from '../common/Text';

/** The live spread in pips. It re-renders only when that figure changes. */
export function Spread({ instrument, align = 'center' }) {
  const { t } = useTranslation();
  const pips = useQuoteStore(({ quotes }) => {
    const quote = quotes[instrument.symbol];
    return quote ? convertToPips(quote.ask - quote.bid, instrument).toFixed(1) : NO_VALUE;
  });
  return (
    <Text variant="micro" weight="regular" tone="textSecondary" align={align} numberOfLines={1}>
      {t('markets.spread', { pips })}
    </Text>
  );
}
