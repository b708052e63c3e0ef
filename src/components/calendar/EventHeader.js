import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { formatEventDate, getEventCountryName } from '../../i18n/events';
import { Flag } from '../common/Flag';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { VolatilityBars } from './VolatilityBars';

export function EventHeader({ event }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Flag country={event.country} size={44} />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {event.title}
          </Text>
          <Text variant="secondary" tone="textSecondary">
            {formatEventDate(event, now)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Pill label={getEventCountryName(event.country)} />
        {Boolean(event.currency) && <Pill numeric label={event.currency} />}
        <Pill label={t(`calendar.categories.${event.category}`)} />
        <View className="px-1.5">
          <VolatilityBars impact={event.impact} />
        </View>
      </View>
    </View>
  );
}
