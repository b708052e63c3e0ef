import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { useInstruments } from '../../hooks/market/useInstruments';
import { useNewsList } from '../../hooks/news/useNews';
import { formatDate } from '../../i18n/dates';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { listCurrencyPairs, selectRelatedArticles } from '../../utils/releases/releases';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { ArticleLink } from '../news/ArticleLink';

const SYMBOL_COUNT = 7;
const HOURS_AFTER_RELEASE = 6;

/** Headlines on the event's main pairs, from the day before it, or before now, to 6 hours after it. */
export function RelatedHeadlines({ event }) {
  const { t } = useTranslation();
  // In catalogue order, not the user's, so that every app shares one reply.
  const pairs = listCurrencyPairs(useInstruments().data, event.currency, []);
  const time = Date.parse(event.time);
  const end = time + HOURS_AFTER_RELEASE * FRAME_DURATIONS.H1;
  const { data = [] } = useNewsList({
    symbol: pairs.slice(0, SYMBOL_COUNT).map(({ symbol }) => symbol),
    from: new Date(Math.min(time, useNow(FRAME_DURATIONS.D1)) - FRAME_DURATIONS.D1).toISOString(),
    to: new Date(end).toISOString(),
  });
  // The socket adds new articles to a list whatever its period.
  const articles = data.filter(({ publishedAt }) => Date.parse(publishedAt) < end);
  if (articles.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('event.relatedHeadlines')} />
      <ListCard>
        {selectRelatedArticles(articles, event).map((article) => (
          <ArticleLink key={article.id} article={article} className="min-h-11 gap-0.5 py-2.5">
            <Text variant="label" numberOfLines={2}>
              {article.headline}
            </Text>
            <Text variant="caption" tone="textSecondary">
              {`${formatDate(article.publishedAt, 'dayMonthTime')} · ${article.source}`}
            </Text>
          </ArticleLink>
        ))}
      </ListCard>
    </View>
  );
}
