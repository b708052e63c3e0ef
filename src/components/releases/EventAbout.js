import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIndicatorDescription } from '../../hooks/releases/useIndicator';
import { getEventCountryName } from '../../i18n/events';
import { VolatilityBars } from '../calendar/VolatilityBars';
import { Pill } from '../common/Pill';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

/** The event's full title, what its indicator measures, and how the calendar classifies it. */
export function EventAbout({ event }) {
  const { t } = useTranslation();
  const description = useIndicatorDescription(event);
  return (
    <View>
      <SectionHeader title={t('event.about', { title: event.title })} />
      {Boolean(description) && (
        <Text variant="label" weight="regular" className="pb-2.5">
          {description}
        </Text>
      )}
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
