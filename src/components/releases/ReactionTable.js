import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatFigure } from '../../i18n/events';
import { formatPips, formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { getChangeTone, NO_VALUE } from '../../utils/market/prices';
import { getChartPath } from '../../utils/market/symbols';
import { WINDOW_MINUTES } from '../../utils/releases/releases';
import { EventFigure } from '../calendar/EventFigures';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const COLUMN_CLASS_NAME = 'w-[19%] items-end';

const formatMove = (pips) => (pips === null ? NO_VALUE : formatSigned(pips, 1));

function ColumnTitles() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-center py-2.5 pe-5">
      <Text variant="micro" tone="textSecondary" className="flex-1">
        {t('reactions.releaseColumn')}
      </Text>
      {WINDOW_MINUTES.map((minutes) => (
        <View key={minutes} className={COLUMN_CLASS_NAME}>
          <Text variant="micro" tone="textSecondary" align="end">
            {t('reactions.minutes', { minutes })}
          </Text>
        </View>
      ))}
    </View>
  );
}

function WindowCell({ minutes, movePips, rangePips }) {
  const { t } = useTranslation();
  const [move, range] = [formatMove(movePips), formatPips(rangePips)];
  const fitProps = { numeric: true, numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <View
      aria-label={t('reactions.cellLabel', { minutes, move, range })}
      className={COLUMN_CLASS_NAME}
    >
      <Text {...fitProps} variant="secondary" weight="bold" tone={getChangeTone(movePips)}>
        {move}
      </Text>
      <Text {...fitProps} variant="caption" tone="textSecondary">
        {range}
      </Text>
    </View>
  );
}

function ReactionRow({ reaction, symbol }) {
  const { t } = useTranslation();
  const { time, actual, forecast, movePips, rangePips } = reaction;
  return (
    <Touchable
      testID="reactionRow"
      accessibilityHint={t('reactions.openChart')}
      onPress={() => router.push(`${getChartPath(symbol)}?frame=M1&at=${time}`)}
      className="gap-0.5 py-2.5"
    >
      <View className="flex-row items-center pe-5">
        <View className="flex-1">
          <Text variant="secondary" weight="medium">
            {formatDate(time, 'full')}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1">
            {Boolean(actual || forecast) && <EventFigure event={reaction} name="actual" />}
            {Boolean(forecast) && (
              <Text variant="caption" tone="textSecondary">
                {t('reactions.versus', { forecast: isolateLeftToRight(formatFigure(forecast)) })}
              </Text>
            )}
          </View>
        </View>
        {WINDOW_MINUTES.map((minutes) => (
          <WindowCell
            key={minutes}
            minutes={minutes}
            movePips={movePips[minutes]}
            rangePips={rangePips[minutes]}
          />
        ))}
        <View className="absolute -end-1">
          <Icon icon={ChevronRight} size={16} tone="textSecondary" directional />
        </View>
      </View>
    </Touchable>
  );
}

/** Each past release with its move above its range. A row opens the chart at that minute. */
export function ReactionTable({ reactions, symbol }) {
  return (
    <ListCard>
      <ColumnTitles />
      {reactions.map((reaction) => (
        <ReactionRow key={reaction.eventId} reaction={reaction} symbol={symbol} />
      ))}
    </ListCard>
  );
}
