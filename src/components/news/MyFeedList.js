import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { useFeedPreferences } from '../../hooks/news/useFeedPreferences';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { NewsList } from './NewsList';
import { NewsSkeleton } from './NewsListStates';

/** A NewsList narrowed to the signed-in user's feed preferences. */
export function MyFeedList({ filter, ...listProps }) {
  const { t } = useTranslation();
  const query = useFeedPreferences();
  return (
    <QueryBoundary query={query} errorTitle={t('news.feed.loadError')} skeleton={<NewsSkeleton />}>
      {({ categories, symbols }) =>
        categories.length + symbols.length > 0 ? (
          <NewsList
            filter={{ ...filter, feedCategory: categories, feedSymbol: symbols }}
            {...listProps}
          />
        ) : (
          <EmptyState
            icon={SlidersHorizontal}
            title={t('news.feed.emptyTitle')}
            message={t('news.feed.emptyMessage')}
            action={{ label: t('news.feed.choose'), onPress: () => router.push('/feed-settings') }}
          />
        )
      }
    </QueryBoundary>
  );
}
