import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeEvent, formatEventTime } from '../../i18n/events';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FigureLine, hasFigures } from './EventFigures';
import { VolatilityBars } from './VolatilityBars';

export const EventRow = memo(function EventRow({ event, hasReminder = false }) {
  const { t } = useTranslation();
  const isHoliday = event.category === 'holiday';
  const description = describeEvent(event);
  return (
    <Touchable
      testID="eventRow"
      label={hasReminder ? `${description}, ${t('calendar.reminderSet')}` : description}
      onPress={() => router.push(`/event/${event.id}`)}
      className="min-h-11 flex-row gap-2 py-3"
    >
      <View className="w-[50px] gap-2">
        {event.allDay ? (
          <Text variant="caption" weight="semibold" tone="textSecondary" className="pt-0.5">
            {formatEventTime(event)}
          </Text>
        ) : (
          <Text numeric variant="label" weight="semibold">
            {formatEventTime(event)}
          </Text>
        )}
        {!isHoliday && <VolatilityBars impact={event.impact} />}
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-start gap-2">
          <Flag country={event.country} />
          <Text variant="label" weight="semibold" numberOfLines={3} className="flex-1">
            {event.title}
          </Text>
          {isHoliday && <Pill label={t('calendar.holiday')} className="-my-0.5" />}
          {hasReminder && <Icon icon={BellRing} size={18} tone="accentText" />}
        </View>
        {hasFigures(event) ? (
          <FigureLine event={event} />
        ) : (
          !isHoliday && (
            <Text variant="caption" tone="textSecondary">
              {t(`calendar.categories.${event.category}`)}
            </Text>
          )
        )}
      </View>
    </Touchable>
  );
});
