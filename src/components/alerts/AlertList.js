import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { useInstrument } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { PullToRefresh } from '../common/PullToRefresh';
import { Footer } from '../common/ScrollBody';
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
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
/** The row in place of the standing reminder until the user has set one. */
const OFFER = { id: 'offer', type: 'offer' };

function ReminderOffer() {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <StandingReminderOffer onPress={() => setIsCreating(true)} />
      <ReminderSheet visible={isCreating} onClose={() => setIsCreating(false)} />
    </>
  );
}

const ROWS_BY_TYPE = {
  event: ReminderRow,
  news: NewsAlertRow,
  offer: ReminderOffer,
  portfolio: ReminderRow,
};

function listSections(alerts, t) {
  const selectType = (type) => alerts.filter((alert) => alert.type === type);
  const [standingReminder = OFFER] = selectType('portfolio');
  return [
    { key: 'price', title: t('alerts.priceAlerts'), data: alerts.filter(({ symbol }) => symbol) },
    { key: 'news', title: t('alerts.news.section'), data: selectType('news') },
    {
      key: 'event',
      title: t('alerts.reminders'),
      data: [standingReminder, ...selectType('event')],
    },
  ].filter(({ data }) => data.length > 0);
}

/** The rows of a section together form one card. */
function renderRow({ item, index, section }) {
  const Row = ROWS_BY_TYPE[item.type] ?? SymbolAlertRow;
  const topClassName = index === 0 ? 'rounded-t-2xl border-t' : '';
  const bottomClassName = index === section.data.length - 1 ? 'rounded-b-2xl border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-card px-4 ${topClassName} ${bottomClassName}`}
    >
      {index > 0 && <View className="h-px bg-border" />}
      <Row alert={item} />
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
  const header = (
    <>
      <PushNotice hasAlerts={hasAlerts} />
      {!hasAlerts && (
        <EmptyState icon={Bell} title={t('alerts.emptyTitle')} message={t('alerts.emptyMessage')} />
      )}
    </>
  );
  const usage = (
    <Text variant="caption" tone="textSecondary" align="center" className="pt-3">
      {t('alerts.usage', { used: alerts.length, limit: MAX_ALERT_COUNT })}
    </Text>
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button
        dense
        variant="secondary"
        label={t('alerts.news.title')}
        onPress={() => setIsCreatingNewsAlert(true)}
        className="flex-1"
      />
      <Button
        dense
        label={t('alerts.newAlert')}
        onPress={() => setIsChoosingInstrument(true)}
        className="flex-1"
      />
    </View>
  );

  return (
    <>
      <SectionList
        sections={listSections(alerts, t)}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} className="mt-2" />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        ListHeaderComponent={header}
        ListFooterComponent={hasAlerts ? usage : null}
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      />
      <Footer>{footer}</Footer>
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
