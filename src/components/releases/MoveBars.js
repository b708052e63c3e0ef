import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { formatDate } from '../../i18n/dates';
import { Text } from '../common/Text';

const HALF_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;

function Bar({ pips, maxPips }) {
  const height = Math.max(MIN_BAR_HEIGHT, (Math.abs(pips) / maxPips) * HALF_HEIGHT);
  const colorClassName = { 1: 'bg-positive', 0: 'bg-textSecondary', '-1': 'bg-negative' };
  return (
    <View className="flex-1 items-center">
      <View
        className={`w-4 rounded ${colorClassName[Math.sign(pips)]}`}
        style={{ height, marginTop: pips > 0 ? HALF_HEIGHT - height : HALF_HEIGHT }}
      />
    </View>
  );
}

/** One bar for the move of each of `reactions` after `minutes`, oldest on the left. */
export function MoveBars({ reactions, minutes }) {
  const { t } = useTranslation();
  const measured = reactions.filter(({ movePips }) => movePips[minutes] !== null).reverse();
  if (measured.length < 2) return null;
  const maxPips = Math.max(1, ...measured.map(({ movePips }) => Math.abs(movePips[minutes])));
  const labels = [
    formatDate(measured[0].time, 'dayMonth'),
    t('reactions.barsCaption', { minutes }),
    formatDate(measured.at(-1).time, 'dayMonth'),
  ];

  return (
    <View aria-hidden className="gap-1" style={LEFT_TO_RIGHT}>
      <View className="flex-row" style={{ height: 2 * HALF_HEIGHT }}>
        <View className="absolute h-px w-full bg-border" style={{ top: HALF_HEIGHT }} />
        {measured.map(({ eventId, movePips }) => (
          <Bar key={eventId} pips={movePips[minutes]} maxPips={maxPips} />
        ))}
      </View>
      <View className="flex-row justify-between gap-2">
        {labels.map((label, index) => (
          <Text key={index} variant="micro" tone="textSecondary" align="center" className="shrink">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
