import { useTranslation } from 'react-i18next';

import { useQuote } from '../../hooks/market/useQuotes';
import { convertToPips } from '../../utils/market/prices';
import { Text } from '../common/Text';

/** The live distance in pips from the bid to `price`. */
export function LevelDistance({ instrument, price, align }) {
  const { t } = useTranslation();
  const quote = useQuote(instrument.symbol);
  const pips = quote && price && Math.abs(convertToPips(price - quote.bid, instrument)).toFixed(1);
  return (
    <Text variant="caption" tone="textSecondary" align={align}>
      {pips ? t('alerts.distance', { pips }) : ' '}
    </Text>
  );
}
