import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { formatDate } from '../../i18n/dates';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { AlertRow } from './AlertRow';
import { describeTiming } from './alertText';
import { ReminderSheet } from './ReminderSheet';

function StandingReminderIcon() {
  return (
    <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-accentContainer">
      <Icon icon={Briefcase} size={18} tone="accentText" />
    </View>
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
  const { event } = alert;
  return (
    <>
      <AlertRow
        alert={alert}
        leading={event ? <Flag country={event.country} size={34} /> : <StandingReminderIcon />}
        title={event ? event.title : t('alerts.standing.title')}
        subtitle={describeTiming(alert)}
        link={event ? `/event/${event.id}` : '/portfolios'}
        onEdit={() => setIsEditing(true)}
      >
        {event ? (
          <Text variant="caption" tone={event.cancelled ? 'negative' : 'textSecondary'}>
            {event.cancelled ? t('alerts.cancelled') : formatDate(event.time, 'weekdayTime')}
          </Text>
        ) : (
          <EmptyPortfoliosHint />
        )}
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
      leading={<StandingReminderIcon />}
      title={t('alerts.standing.title')}
      subtitle={t('alerts.standing.offer')}
      onPress={onPress}
      className="min-h-[72px] flex-row items-center gap-3 py-2.5"
    />
  );
}
