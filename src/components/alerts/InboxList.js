import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { useMarkRead } from '../../hooks/alerts/useInbox';
import { useNow } from '../../hooks/common/useClock';
import { formatArticleAge } from '../../i18n/articleTimes';
import { loadNextPage } from '../../services/cache/paging';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AlertIcon } from './AlertIcon';

const ICONS_BY_ROUTE = {
  account: Wallet,
  article: Newspaper,
  chart: Activity,
  event: CalendarClock,
  seminar: GraduationCap,
  transaction: Wallet,
  verification: ShieldCheck,
};

function InboxRow({ entry: { title, body, link, read, createdAt } }) {
  const { t } = useTranslation();
  const age = formatArticleAge(createdAt, useNow(MINUTE_MS));
  // The mark stays for this visit, although opening the inbox marks the entry as read.
  const [isNew] = useState(!read);
  return (
    <Touchable
      label={[isNew && t('inbox.new'), title, body, age].filter(Boolean).join(', ')}
      onPress={() => router.push(link)}
      className="mx-4 flex-row gap-3 border-b border-border py-3"
    >
      <AlertIcon icon={ICONS_BY_ROUTE[link.split(/[/?]/)[1]] ?? Bell} />
      <View className="flex-1 gap-0.5">
        <Text weight={isNew ? 'semibold' : 'medium'}>{title}</Text>
        <Text variant="secondary" tone="textSecondary">
          {body}
        </Text>
        <Text variant="caption" tone={isNew ? 'accentText' : 'textSecondary'}>
          {age}
        </Text>
      </View>
      <View className={`mt-1.5 h-2 w-2 rounded-full ${isNew ? 'bg-accent' : 'bg-transparent'}`} />
    </Touchable>
  );
}

export function InboxList({ entries, query }) {
  const { t } = useTranslation();
  useMarkRead(entries);
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <InboxRow entry={item} />}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageFooter query={query} />}
      ListEmptyComponent={
        <EmptyState icon={Bell} title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
      }
    />
  );
}
