import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useBasePrices, useElapsedCount } from '../../hooks/releases/useReleases';
import { isolateLeftToRight } from '../../i18n/numbers';
import { Text } from '../common/Text';
import { PipMove } from './PipMove';

/** Shows nothing before `time`, but is mounted by then to receive the base price. */
export function MoveSinceRelease({ time, instrument }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const isReleased = useElapsedCount(time, [0]) > 0;
  const basePrice = useBasePrices(time).data?.[symbol];
  useQuoteSubscription(isReleased ? [symbol] : []);
  if (!isReleased || basePrice === undefined) return null;
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text
        variant="secondary"
        tone="textSecondary"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        className="shrink"
      >
        {t('releases.sinceRelease', { symbol: isolateLeftToRight(symbol) })}
      </Text>
      <PipMove instrument={instrument} basePrice={basePrice} />
    </View>
  );
}
