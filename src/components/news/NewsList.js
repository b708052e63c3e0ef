import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useNewsList } from '../../hooks/news/useNews';
import { useShownArticles } from '../../hooks/news/useShownArticles';
import { loadNextPage } from '../../services/cache/paging';
import { listMoveSymbols, mergeReleaseItems } from '../../utils/news/newsLists';
import { Icon } from '../common/Icon';
import { NextPageFooter } from '../common/NextPageFooter';
import { PullToRefresh } from '../common/PullToRefresh';
import { QueryBoundary } from '../common/QueryBoundary';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { NewsSkeleton, NoNews } from './NewsListStates';

const SCROLLED_OFFSET = 24;

function NewArticlesPill({ count, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      className="absolute top-1 min-h-11 justify-center self-center"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-accent px-4 py-2">
        <Icon icon={ArrowUp} size={16} tone="onAccent" />
        <Text variant="secondary" weight="semibold" tone="onAccent">
          {t('news.newCount', { count })}
        </Text>
      </View>
    </Touchable>
  );
}

function ArticleRows({ query, items, Row }) {
  const listRef = useRef(null);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(null);
  const { shownArticles, deferredCount, enteringIds } = useShownArticles(items, firstVisibleIndex);
  useScrollToTop(listRef);
  useQuoteSubscription(shownArticles.flatMap(listMoveSymbols).sort());

  function handleScroll({ nativeEvent }) {
    const isScrolled = nativeEvent.contentOffset.y > SCROLLED_OFFSET;
    setFirstVisibleIndex(isScrolled ? listRef.current.getFirstVisibleIndex() : null);
  }

  function renderRow({ item }) {
    if (!enteringIds.includes(item.id)) return <Row article={item} />;
    // The key remounts a recycled cell, which starts the animation.
    return (
      <Animated.View key={item.id} entering={FadeInUp}>
        <Row article={item} />
      </Animated.View>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="news-list"
        data={shownArticles}
        keyExtractor={({ id }) => id}
        getItemType={({ release }) => (release ? 'release' : 'article')}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        ListFooterComponent={<NextPageFooter query={query} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}
      />
      {deferredCount > 0 && (
        <NewArticlesPill
          count={deferredCount}
          onPress={() => listRef.current.scrollToTop({ animated: true })}
        />
      )}
    </View>
  );
}

/** The paged live list of the articles and `releaseItems` that match `filter`, drawn by `Row`. */
export function NewsList({ filter, releaseItems = [], Row, emptyState }) {
  const { t } = useTranslation();
  const query = useNewsList(filter);

  function renderList(articles) {
    const items = mergeReleaseItems(articles, releaseItems, filter, query.hasNextPage);
    if (items.length === 0) return emptyState ?? <NoNews query={query} />;
    return <ArticleRows key={JSON.stringify(filter)} query={query} items={items} Row={Row} />;
  }

  return (
    <QueryBoundary query={query} errorTitle={t('news.loadError')} skeleton={<NewsSkeleton />}>
      {renderList}
    </QueryBoundary>
  );
}
