import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstrument } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { InstrumentSheet } from '../market/InstrumentSheet';
import { PriceAlertRow } from './PriceAlertRow';
import { PriceAlertSheet } from './PriceAlertSheet';
import { PushNotice } from './PushNotice';
import { ReminderRow, StandingReminderOffer } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';

const MAX_ALERT_COUNT = 50;

function PriceAlertSection({ alerts }) {
  const { t } = useTranslation();
  useQuoteSubscription(alerts.filter(({ active }) => active).map(({ symbol }) => symbol));
  if (alerts.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('alerts.priceAlerts')} />
      <ListCard className="overflow-hidden">
        {alerts.map((alert) => (
          <PriceAlertRow key={alert.id} alert={alert} />
        ))}
      </ListCard>
    </View>
  );
}

function ReminderSection({ alerts }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const standingReminder = alerts.find(({ type }) => type === 'portfolio');
  return (
    <View>
      <SectionHeader title={t('alerts.reminders')} />
      <ListCard className="overflow-hidden">
        {standingReminder ? (
          <ReminderRow alert={standingReminder} />
        ) : (
          <StandingReminderOffer onPress={() => setIsCreating(true)} />
        )}
        {alerts
          .filter(({ type }) => type === 'event')
          .map((alert) => (
            <ReminderRow key={alert.id} alert={alert} />
          ))}
      </ListCard>
      <ReminderSheet visible={isCreating} onClose={() => setIsCreating(false)} />
    </View>
  );
}

export function AlertList({ alerts, onRefresh }) {
  const { t } = useTranslation();
  const [isChoosingInstrument, setIsChoosingInstrument] = useState(false);
  const [newSymbol, setNewSymbol] = useState(null);
  const newInstrument = useInstrument(newSymbol);
  const hasAlerts = alerts.length > 0;
  const newAlertAction = {
    icon: Plus,
    label: t('alerts.newAlert'),
    onPress: () => setIsChoosingInstrument(true),
  };

  return (
    <>
      <ScrollBody onRefresh={onRefresh} footer={hasAlerts && <Button {...newAlertAction} />}>
        <PushNotice hasAlerts={hasAlerts} />
        {!hasAlerts && (
          <EmptyState
            icon={Bell}
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={newAlertAction}
          />
        )}
        <PriceAlertSection alerts={alerts.filter(({ type }) => type === 'price')} />
        <ReminderSection alerts={alerts} />
        {hasAlerts && (
          <Text variant="caption" tone="textSecondary" align="center">
            {t('alerts.usage', { used: alerts.length, limit: MAX_ALERT_COUNT })}
          </Text>
        )}
      </ScrollBody>
      <InstrumentSheet
        visible={isChoosingInstrument}
        title={t('alerts.chooseInstrument')}
        selectedValues={[]}
        onSelect={setNewSymbol}
        onClose={() => setIsChoosingInstrument(false)}
      />
      <PriceAlertSheet
        instrument={newInstrument}
        visible={Boolean(newInstrument)}
        onClose={() => setNewSymbol(null)}
      />
    </>
  );
}
