import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { describeEvent, formatEventTime } from '../../i18n/events';
import { Flag } from '../common/Flag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FigureLine, hasFigures } from './EventFigures';
import { VolatilityBars } from './VolatilityBars';

const TITLE_STYLES = {
  1: { variant: 'secondary', tone: 'textSecondary' },
  2: { variant: 'secondary', weight: 'semibold' },
  3: { variant: 'label', weight: 'bold' },
};

/** A link to `event`. Its second line holds `note` and `children`: by default, labelled figures. */
export function EventRow({
  event,
  showsTime = true,
  note,
  children = hasFigures(event) && <FigureLine event={event} />,
}) {
  const { t } = useTranslation();
  const isHoliday = event.category === 'holiday';
  return (
    <Touchable
      testID="eventRow"
      label={[describeEvent(event), note].filter(Boolean).join(', ')}
      onPress={() => router.push(`/event/${event.id}`)}
      className="min-h-11 flex-row items-center gap-1 py-1.5"
    >
      <View className="w-[42px] items-start">
        {showsTime && (
          <Text
            numeric={!event.allDay}
            variant={event.allDay ? 'micro' : 'caption'}
            weight="semibold"
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          >
            {formatEventTime(event)}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Flag country={event.country} size={16} />
          <Text numeric variant="micro" weight="semibold" tone="textSecondary" className="min-w-7">
            {event.currency}
          </Text>
          {!isHoliday && <VolatilityBars impact={event.impact} />}
          <Text {...TITLE_STYLES[event.impact]} numberOfLines={3} className="flex-1">
            {event.title}
          </Text>
          {isHoliday && (
            <Text variant="micro" tone="accentText">
              {t('calendar.holiday')}
            </Text>
          )}
        </View>
        {Boolean(note || children) && (
          <View className="flex-row items-center">
            {Boolean(note) && (
              <Text variant="micro" weight="regular" tone="textSecondary" className="flex-1">
                {note}
              </Text>
            )}
            {children}
          </View>
        )}
      </View>
    </Touchable>
  );
}
