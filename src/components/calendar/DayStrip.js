import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { useNow } from '../../hooks/common/useClock';
import { useTheme } from '../../hooks/common/useTheme';
import { formatDate } from '../../i18n/dates';
import { formatDay } from '../../i18n/events';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { countHighImpactEvents, getDay, shiftDay } from '../../utils/calendar/calendarDays';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_DOT_COUNT = 4;
const SWIPE_DISTANCE = 30;

/** A dot for each event, or one dot and the number when the dots would not fit. */
function EventCount({ count }) {
  const hasNumber = count > MAX_DOT_COUNT;
  return (
    <View className="h-3.5 flex-row items-center gap-0.5">
      {Array.from({ length: hasNumber ? 1 : count }, (_, index) => (
        <View key={index} className="h-1.5 w-1.5 rounded-full bg-negative" />
      ))}
      {hasNumber && (
        <Text numeric variant="micro" weight="bold" tone="negative" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      )}
    </View>
  );
}

/** `count` is undefined until the week's events are known. */
function DayButton({ day, now, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const date = formatDay(day, now);
  const isToday = day === getDay(now);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={count === undefined ? date : t('calendar.dayLabel', { date, total: count })}
      onPress={onPress}
      className={`flex-1 items-center rounded-xl py-1.5 ${isSelected ? 'bg-accentContainer' : 'bg-transparent'}`}
    >
      <Text
        variant="micro"
        tone={isToday ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {formatDate(parseISO(day), 'weekdayName')}
      </Text>
      <Text numeric variant="section" weight="bold" tone={isToday ? 'accentText' : 'text'}>
        {parseISO(day).getDate()}
      </Text>
      <EventCount count={count ?? 0} />
    </Touchable>
  );
}

function WeekButton(props) {
  return (
    <View className="w-10 items-center">
      <IconButton plain directional size={18} tone="textSecondary" {...props} />
    </View>
  );
}

/** The week of `days` with each day's high-volatility `events`. A swipe or an arrow shifts it. */
export function DayStrip({ days, events, selectedDay, onSelectDay, onShiftWeek }) {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const now = useNow();
  const weekDays = Array.from({ length: 7 }, (_, index) => shiftDay(days.firstDay, index));
  const defaultDay = weekDays.includes(getDay(now)) ? getDay(now) : null;
  const counts = events && countHighImpactEvents(events);
  const swipe = Gesture.Pan()
    .withTestId('weekSwipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      const isLeftward = translationX < 0;
      if (isCompleted) onShiftWeek(isLeftward === isRightToLeft ? -1 : 1);
    });

  function selectDay(day) {
    playSelectionHaptic();
    onSelectDay(day);
  }

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="flex-row items-center">
        <WeekButton
          icon={ChevronLeft}
          label={t('calendar.previousWeek')}
          onPress={() => onShiftWeek(-1)}
        />
        {weekDays.map((day) => (
          <DayButton
            key={day}
            day={day}
            now={now}
            count={counts && (counts[day] ?? 0)}
            isSelected={day === (selectedDay ?? defaultDay)}
            onPress={() => selectDay(day)}
          />
        ))}
        <WeekButton
          icon={ChevronRight}
          label={t('calendar.nextWeek')}
          onPress={() => onShiftWeek(1)}
        />
      </View>
    </GestureDetector>
  );
}
