import Bell from 'lucide-react-native/icons/bell';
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
import { NewsAlertRow } from './NewsAlertRow';
import { NewsAlertSheet } from './NewsAlertSheet';
import { PriceAlertSheet } from './PriceAlertSheet';
import { PushNotice } from './PushNotice';
import { ReminderRow, StandingReminderOffer } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';
import { SymbolAlertRow } from './SymbolAlertRow';

const MAX_ALERT_COUNT = 50;

function AlertSection({ title, alerts, Row }) {
  if (alerts.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <ListCard className="overflow-hidden">
        {alerts.map((alert) => (
          <Row key={alert.id} alert={alert} />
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
  const [isCreatingNewsAlert, setIsCreatingNewsAlert] = useState(false);
  const newInstrument = useInstrument(newSymbol);
  const hasAlerts = alerts.length > 0;
  const levelAlerts = alerts.filter(({ type, active }) => type === 'price' && active);
  useQuoteSubscription(levelAlerts.map(({ symbol }) => symbol));
  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t('alerts.news.title')}
        onPress={() => setIsCreatingNewsAlert(true)}
        className="flex-1"
      />
      <Button
        label={t('alerts.newAlert')}
        onPress={() => setIsChoosingInstrument(true)}
        className="flex-1"
      />
    </View>
  );

  return (
    <>
      <ScrollBody onRefresh={onRefresh} footer={footer}>
        <PushNotice hasAlerts={hasAlerts} />
        {!hasAlerts && (
          <EmptyState
            icon={Bell}
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
          />
        )}
        <AlertSection
          title={t('alerts.priceAlerts')}
          alerts={alerts.filter(({ symbol }) => symbol)}
          Row={SymbolAlertRow}
        />
        <AlertSection
          title={t('alerts.news.section')}
          alerts={alerts.filter(({ type }) => type === 'news')}
          Row={NewsAlertRow}
        />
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
      <NewsAlertSheet visible={isCreatingNewsAlert} onClose={() => setIsCreatingNewsAlert(false)} />
      <PriceAlertSheet
        instrument={newInstrument}
        visible={Boolean(newInstrument)}
        onClose={() => setNewSymbol(null)}
      />
    </>
  );
}
