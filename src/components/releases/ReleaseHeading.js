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
    <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Flag country={country} size={20} />
        <Text variant="label" weight="bold" className="shrink">
          {[getEventCountryName(country), detail].filter(Boolean).join(' · ')}
        </Text>
        <VolatilityBars impact={impact} />
      </View>
      {release.verdict ? <VerdictPill release={release} className="max-w-full" /> : status}
    </View>
  );
}
