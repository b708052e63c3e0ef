import { View } from 'react-native';

import { getEventCountryName } from '../../i18n/events';
import { VolatilityBars } from '../calendar/VolatilityBars';
import { Flag } from '../common/Flag';
import { Text } from '../common/Text';
import { VerdictPill } from './ReleaseFigures';

/** A release's country and volatility, then its verdict, or `status` until it has one. */
export function ReleaseHeading({ release, detail, status }) {
  const { country, impact } = release.lead;
  return (
    <View className="min-h-6 flex-row items-center gap-2">
      <Flag country={country} size={20} />
      <Text variant="label" weight="bold" numberOfLines={2} className="shrink">
        {[getEventCountryName(country), detail].filter(Boolean).join(' · ')}
      </Text>
      <VolatilityBars impact={impact} />
      <View className="grow" />
      {release.verdict ? <VerdictPill release={release} className="shrink" /> : status}
    </View>
  );
}
