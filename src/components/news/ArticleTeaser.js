import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useArticleMoves } from '../../hooks/news/useArticleMoves';
import { INSET_CLASS_NAME } from '../common/Card';
import { Text } from '../common/Text';
import { PipMove } from '../releases/PipMove';

function MoveTags({ article }) {
  const { t } = useTranslation();
  const moves = useArticleMoves(article);
  if (moves.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
      {moves.map((move) => (
        <View
          key={move.instrument.symbol}
          className={`flex-row items-center gap-1.5 rounded-lg px-2 py-1 ${INSET_CLASS_NAME}`}
        >
          <Text numeric variant="caption" weight="semibold">
            {move.instrument.symbol}
          </Text>
          <PipMove {...move} variant="caption" hasUnit={false} />
        </View>
      ))}
      <Text variant="micro" weight="regular" tone="textSecondary">
        {t('news.moveSince')}
      </Text>
    </View>
  );
}

/** A list row's headline, summary and first instruments with their move since publication. */
export function ArticleTeaser({ article }) {
  return (
    <View className="gap-1">
      <Text testID="headline" variant="section" numberOfLines={4}>
        {article.headline}
      </Text>
      {article.summary !== '' && (
        <Text variant="secondary" tone="textSecondary" numberOfLines={2}>
          {article.summary}
        </Text>
      )}
      <MoveTags article={article} />
    </View>
  );
}
