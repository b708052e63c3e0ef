import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPips, isolateLeftToRight } from '../../i18n/numbers';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { WINDOW_MINUTES } from '../../utils/releases/releases';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { COMPARISON_ICONS, MoveBars } from './MoveBars';

function WindowTab({ minutes, summary, isSelected, onPress }) {
  const { t } = useTranslation();
  const tone = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center rounded-xl px-1 py-2 ${isSelected ? 'bg-accentContainer' : 'bg-inset'}`}
    >
      <Text variant="caption" weight="semibold" tone={tone} align="center">
        {t('reactions.minutes', { minutes })}
      </Text>
      <Text numeric variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {formatPips(summary.medianRangePips)}
      </Text>
      <Text variant="micro" weight="regular" tone={tone} align="center">
        {t('reactions.medianMove', { pips: formatPips(summary.medianMovePips) })}
      </Text>
      <Text variant="micro" weight="regular" tone={tone} align="center">
        {t('reactions.sampleSize', { count: summary.sampleSize })}
      </Text>
    </Touchable>
  );
}

function DirectionLine({ comparison, counts, symbol, minutes }) {
  const { t } = useTranslation();
  const { sampleSize, higherCount, lowerCount } = counts;
  if (sampleSize === 0) return null;
  const direction = higherCount >= lowerCount ? 'higher' : 'lower';
  const matchCount = Math.max(higherCount, lowerCount);
  const values = { symbol: isolateLeftToRight(symbol), minutes, matchCount, count: sampleSize };
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={COMPARISON_ICONS[comparison]} size={14} tone="textSecondary" />
      </View>
      <Text variant="secondary" className="flex-1">
        {t(`reactions.directions.${comparison}.${direction}`, values)}
      </Text>
    </View>
  );
}

/** The medians of each window, and the moves and directions of the selected one. */
export function ReactionSummary({ history, symbol, minutes, onSelectMinutes }) {
  const { t } = useTranslation();
  const { aboveForecast, belowForecast } = history.windows[minutes];

  function selectWindow(selectedMinutes) {
    playSelectionHaptic();
    onSelectMinutes(selectedMinutes);
  }

  return (
    <Card testID="reactionSummary" className="gap-3 p-4">
      <Text variant="caption" tone="textSecondary">
        {t('reactions.medianRange')}
      </Text>
      <View role="tablist" className="flex-row gap-2">
        {WINDOW_MINUTES.map((value) => (
          <WindowTab
            key={value}
            minutes={value}
            summary={history.windows[value]}
            isSelected={value === minutes}
            onPress={() => selectWindow(value)}
          />
        ))}
      </View>
      <MoveBars reactions={history.items} minutes={minutes} />
      <DirectionLine comparison="above" counts={aboveForecast} symbol={symbol} minutes={minutes} />
      <DirectionLine comparison="below" counts={belowForecast} symbol={symbol} minutes={minutes} />
    </Card>
  );
}
