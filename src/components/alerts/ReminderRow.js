import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { formatDate } from '../../i18n/dates';
import { Flag } from '../common/Flag';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { AlertIcon } from './AlertIcon';
import { AlertRow } from './AlertRow';
import { describeTiming } from './alertText';
import { ReminderSheet } from './ReminderSheet';

function EventTiming({ alert, event }) {
  const { t } = useTranslation();
  const time = formatDate(event.time, 'weekdayTime');
  const isCancelled = event.cancelled && !alert.repeats;

  function describeDate() {
    if (!alert.repeats) return isCancelled ? t('alerts.cancelled') : time;
    return alert.upcomingEvents.length > 0
      ? t('alerts.repeat.next', { time })
      : t('alerts.repeat.summary');
  }

  return (
    <Text variant="caption" tone={isCancelled ? 'negative' : 'textSecondary'}>
      {describeDate()}
    </Text>
  );
}

function EmptyPortfoliosHint() {
  const { t } = useTranslation();
  const isEmpty = usePortfolios().data?.every(({ symbols }) => symbols.length === 0);
  if (!isEmpty) return null;
  return (
    <Text variant="caption" tone="accentText">
      {t('alerts.standing.needsPortfolio')}
    </Text>
  );
}

/** The row of an event's reminder, or of the standing reminder. */
export function ReminderRow({ alert }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const event = alert.upcomingEvents?.[0] ?? alert.event;
  return (
    <>
      <AlertRow
        alert={alert}
        leading={
          event ? <Flag country={event.country} size={34} /> : <AlertIcon icon={Briefcase} />
        }
        title={event ? event.title : t('alerts.standing.title')}
        subtitle={describeTiming(alert)}
        link={event ? `/event/${event.id}` : '/portfolios'}
        onEdit={() => setIsEditing(true)}
      >
        {event ? <EventTiming alert={alert} event={event} /> : <EmptyPortfoliosHint />}
      </AlertRow>
      <ReminderSheet
        event={event}
        alert={alert}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

/** Offers the standing reminder to a user who has none. */
export function StandingReminderOffer({ onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<AlertIcon icon={Briefcase} />}
      title={t('alerts.standing.title')}
      subtitle={t('alerts.standing.offer')}
      onPress={onPress}
      className="min-h-[72px] flex-row items-center gap-3 py-2.5"
    />
  );
}
