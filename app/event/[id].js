import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { ReminderButton } from '../../src/components/alerts/ReminderButton';
import { FiguresCard, hasFigures } from '../../src/components/calendar/EventFigures';
import { EventHeader } from '../../src/components/calendar/EventHeader';
import { EventSkeleton } from '../../src/components/calendar/EventSkeleton';
import { Notice } from '../../src/components/common/Notice';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Screen } from '../../src/components/common/Screen';
import { ScrollBody } from '../../src/components/common/ScrollBody';
import { EventMarket } from '../../src/components/releases/EventMarket';
import { useEvent } from '../../src/hooks/calendar/useEvents';

export default function EventScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const eventQuery = useEvent(id);

  return (
    <Screen title={t('event.title')}>
      <QueryBoundary
        query={eventQuery}
        errorTitle={t('event.loadError')}
        skeleton={<EventSkeleton />}
      >
        {(event) => (
          <ScrollBody onRefresh={eventQuery.refetch} footer={<ReminderButton event={event} />}>
            <EventHeader event={event} />
            {event.cancelled && (
              <Notice tint="negative" icon={CalendarOff} message={t('event.cancelled')} />
            )}
            {hasFigures(event) && <FiguresCard event={event} />}
            <EventMarket event={event} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
