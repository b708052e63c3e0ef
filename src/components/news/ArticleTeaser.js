import { View } from 'react-native';

import { Text } from '../common/Text';
import { DayChange } from '../market/Change';

const MAX_SYMBOL_COUNT = 2;

export function getTeaserSymbols(article) {
  return article.symbols.slice(0, MAX_SYMBOL_COUNT);
}

function SymbolTag({ symbol }) {
  return (
    <View className="flex-row items-center gap-2 rounded-lg border border-insetBorder bg-inset px-2 py-1">
      <Text numeric variant="caption" weight="semibold">
        {symbol}
      </Text>
      <DayChange symbol={symbol} />
    </View>
  );
}

/** A list row's headline, summary and first instruments with their live change. */
export function ArticleTeaser({ article }) {
  const symbols = getTeaserSymbols(article);
  return (
    <View className="gap-1">
      <Text variant="section" numberOfLines={4}>
        {article.headline}
      </Text>
      {article.summary !== '' && (
        <Text variant="secondary" tone="textSecondary" numberOfLines={2}>
          {article.summary}
        </Text>
      )}
      {symbols.length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {symbols.map((symbol) => (
            <SymbolTag key={symbol} symbol={symbol} />
          ))}
        </View>
      )}
    </View>
  );
}
