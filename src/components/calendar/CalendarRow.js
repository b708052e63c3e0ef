import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatDay } from '../../i18n/events';
import { getDay, shiftDay } from '../../utils/calendar/calendarDays';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { ReminderBell } from '../alerts/ReminderBell';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { hasFigures } from './EventFigures';
import { EventRow } from './EventRow';
import { FigureColumns, FigureHeadings } from './FigureColumns';

function DayHeader({ day, now }) {
  const { t } = useTranslation();
  const today = getDay(now);
  const date = formatDay(day, now);
  const relativeTitles = {
    [today]: t('calendar.todayTitle', { date }),
    [shiftDay(today, 1)]: t('calendar.tomorrowTitle', { date }),
  };
  return (
    <View className="min-h-8 flex-row items-center bg-card py-1 pe-12 ps-4">
      <Text role="heading" variant="secondary" weight="bold" className="flex-1">
        {relativeTitles[day] ?? date}
      </Text>
      <FigureHeadings />
    </View>
  );
}

function NowLine({ now }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-0.5">
      <Pill tint="accent" label={t('calendar.now', { time: formatDate(now, 'time') })} />
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}

const ListedEvent = memo(function ListedEvent({ event, showsTime, typicalPips }) {
  const { t } = useTranslation();
  const note = typicalPips >= 1 && t('calendar.typicalMove', { pips: Math.round(typicalPips) });
  return (
    <View className="flex-row items-center border-b border-border pe-1 ps-4">
      {event.impact === HIGH_IMPACT && (
        <View className="absolute inset-0 bg-negativeContainer opacity-60" />
      )}
      <View className="flex-1">
        <EventRow event={event} showsTime={showsTime} note={note}>
          {hasFigures(event) && <FigureColumns event={event} />}
        </EventRow>
      </View>
      <View className="w-11">
        <ReminderBell key={event.id} event={event} />
      </View>
    </View>
  );
});

/** One row of `buildCalendarRows`. */
export function CalendarRow({ row, now, typicalPips }) {
  if (row.type === 'day') return <DayHeader day={row.day} now={now} />;
  if (row.type === 'now') return <NowLine now={now} />;
  return <ListedEvent event={row.event} showsTime={row.showsTime} typicalPips={typicalPips} />;
}
