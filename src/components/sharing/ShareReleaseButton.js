import { parseISO } from 'date-fns/parseISO';
import { createURL } from 'expo-linking';

import { formatDate } from '../../i18n/dates';
import { formatTimeZone } from '../../i18n/events';
import { getEventDay } from '../../utils/calendar/calendarDays';
import { Text } from '../common/Text';
import { ReleaseFigures } from '../releases/ReleaseFigures';
import { ReleaseHeading } from '../releases/ReleaseHeading';
import { ShareButton } from './ShareButton';

export function ShareReleaseButton({ release, className }) {
  const { lead, events, time } = release;
  return (
    <ShareButton
      title={lead.title}
      getLink={() => createURL(`event/${lead.id}`)}
      className={className}
    >
      <ReleaseHeading release={release} />
      <ReleaseFigures events={events} />
      <Text variant="caption" tone="textSecondary">
        {lead.allDay
          ? formatDate(parseISO(getEventDay(lead)), 'full')
          : `${formatDate(time, 'fullTime')} ${formatTimeZone(time)}`}
      </Text>
    </ShareButton>
  );
}
