import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveSpread } from '../../hooks/market/useSpreads';
import { formatPips } from '../../i18n/numbers';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The live spread in pips, flagged when unusually wide. `detailed` then adds the usual one. */
export function Spread({ instrument, detailed = false }) {
  const { t } = useTranslation();
  const spread = useLiveSpread(instrument);
  const pips = formatPips(spread.pips);

  if (!spread.isWide) {
    return (
      <Text variant="micro" weight="regular" tone="textSecondary" align="center" numberOfLines={1}>
        {t('markets.spread', { pips })}
      </Text>
    );
  }
  return (
    <View className="max-w-full shrink flex-row items-center gap-1 self-center rounded-full bg-accentContainer px-2">
      <Icon icon={TriangleAlert} size={11} tone="accentText" />
      <Text
        variant="micro"
        weight="semibold"
        tone="accentText"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {detailed
          ? t('spreads.wideDetail', { pips, usualPips: formatPips(spread.usualPips) })
          : t('spreads.wide', { pips })}
      </Text>
    </View>
  );
}
