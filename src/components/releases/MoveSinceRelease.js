import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useBasePrices } from '../../hooks/releases/useReleases';
import { isolateLeftToRight } from '../../i18n/numbers';
import { Text } from '../common/Text';
import { PipMove } from './PipMove';

export function MoveSinceRelease({ event, instrument, variant }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const { data: basePrices } = useBasePrices([symbol], event.time);
  useQuoteSubscription([symbol]);
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text variant="secondary" tone="textSecondary" className="shrink">
        {t('releases.sinceRelease', { symbol: isolateLeftToRight(symbol) })}
      </Text>
      <PipMove instrument={instrument} basePrice={basePrices?.[symbol]} variant={variant} />
    </View>
  );
}
