import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatDay, formatTimeZone } from '../../i18n/events';
import { getDay, shiftDay } from '../../utils/calendar/calendarDays';
import { Pill } from '../common/Pill';
import { SectionHeader } from '../common/SectionHeader';
import { EventRow } from './EventRow';

function DayHeader({ day, now }) {
  const { t } = useTranslation();
  const today = getDay(now);
  const date = formatDay(day, now);
  const relativeTitles = {
    [today]: t('calendar.todayTitle', { date }),
    [shiftDay(today, 1)]: t('calendar.tomorrowTitle', { date }),
  };
  return (
    <SectionHeader
      title={relativeTitles[day] ?? date}
      detail={formatTimeZone(parseISO(`${day}T12:00`))}
      className="bg-background px-4"
    />
  );
}

function NowLine({ now, className }) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Pill tint="accent" label={t('calendar.now', { time: formatDate(now, 'time') })} />
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}

/** One row of `buildCalendarRows`. The rows of a day each draw their slice of its card. */
export function CalendarRow({ row, now, hasReminder }) {
  if (row.type === 'day') return <DayHeader day={row.day} now={now} />;
  const topClassName = row.isFirst ? 'rounded-t-2xl border-t' : 'rounded-t-none border-t-0';
  const bottomClassName = row.isLast
    ? 'mb-2 rounded-b-2xl border-b'
    : 'mb-0 rounded-b-none border-b-0';
  return (
    <View className={`mx-4 border-x border-border bg-card px-3 ${topClassName} ${bottomClassName}`}>
      {row.hasDivider && <View className="h-px bg-border" />}
      {row.type === 'now' ? (
        <NowLine
          now={now}
          className={`${row.isFirst ? 'pt-3' : 'pt-0'} ${row.isLast ? 'pb-3' : 'pb-0'}`}
        />
      ) : (
        <EventRow event={row.event} hasReminder={hasReminder} />
      )}
    </View>
  );
}
