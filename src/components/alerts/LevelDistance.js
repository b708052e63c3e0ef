import { useTranslation } from 'react-i18next';

import { useQuote } from '../../hooks/market/useQuotes';
import { formatPips } from '../../i18n/numbers';
import { convertToPips } from '../../utils/market/prices';
import { Text } from '../common/Text';

/** The live distance in pips from the bid to `price`. */
export function LevelDistance({ instrument, price, align }) {
  const { t } = useTranslation();
  const quote = useQuote(instrument.symbol);
  const pips = quote && price && formatPips(Math.abs(convertToPips(price - quote.bid, instrument)));
  return (
    <Text variant="caption" tone="textSecondary" align={align}>
      {pips ? t('alerts.distance', { pips }) : ' '}
    </Text>
  );
}
