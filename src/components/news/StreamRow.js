import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { useArticleAge } from '../../hooks/news/useArticleAge';
import { useArticleMoves } from '../../hooks/news/useArticleMoves';
import { formatDate } from '../../i18n/dates';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PipMove } from '../releases/PipMove';
import { ReleaseFigures } from '../releases/ReleaseFigures';
import { ArticleLink } from './ArticleLink';

const ROW_CLASS_NAME = 'mx-4 min-h-11 flex-row gap-1.5 border-b border-border py-2.5';

function ItemTime({ item }) {
  const { now, isFresh } = useArticleAge(item);
  return (
    <View className="w-11 items-start pt-0.5">
      <Text
        numeric
        variant="caption"
        weight="semibold"
        tone={isFresh ? 'negative' : 'textSecondary'}
      >
        {formatDate(item.publishedAt, 'time')}
      </Text>
      {!isSameDay(item.publishedAt, now) && (
        <Text variant="micro" tone="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
          {formatDate(item.publishedAt, 'dayMonth')}
        </Text>
      )}
    </View>
  );
}

function HeadlineRow({ article }) {
  const [move] = useArticleMoves(article);
  return (
    <ArticleLink article={article} className={ROW_CLASS_NAME}>
      <ItemTime item={article} />
      <Text variant="label" weight="semibold" numberOfLines={3} className="flex-1">
        {article.headline}
      </Text>
      {move && (
        <View className="items-end pt-0.5">
          <Text numeric variant="micro" weight="regular" tone="textSecondary">
            {move.instrument.symbol}
          </Text>
          <PipMove {...move} variant="caption" hasUnit={false} />
        </View>
      )}
    </ArticleLink>
  );
}

function ReleaseRow({ item }) {
  const { lead, events } = item.release;
  return (
    <Touchable
      role="link"
      testID="streamRelease"
      onPress={() => router.push(`/event/${lead.id}`)}
      className={ROW_CLASS_NAME}
    >
      <ItemTime item={item} />
      <Card className="flex-1 px-3 py-2.5">
        <ReleaseFigures showsFlags events={events} />
      </Card>
    </Touchable>
  );
}

/** A headline of the stream, or a release from `createReleaseItem`. */
export const StreamRow = memo(function StreamRow({ article }) {
  return article.release ? <ReleaseRow item={article} /> : <HeadlineRow article={article} />;
});
