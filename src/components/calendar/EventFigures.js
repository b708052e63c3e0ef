import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIGURE_NAMES, formatFigure } from '../../i18n/events';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const OUTCOME_TONES = { better: 'positive', worse: 'negative' };
const ARROWS = { above: ArrowUp, below: ArrowDown };

/** The style of a previous figure that was revised. */
export const REVISED_STYLE = { textDecorationLine: 'underline', textDecorationStyle: 'dotted' };

export const hasFigures = (event) => FIGURE_NAMES.some((name) => event[name]);

/** One of an event's figures. The actual's arrow says above or below; its colour, better or worse. */
export function EventFigure({ event, name, large = false, variant = 'caption' }) {
  const isActual = name === 'actual';
  const surprise = isActual ? event.surprise : null;
  const tone = event[name] ? (OUTCOME_TONES[surprise?.outcome] ?? 'text') : 'textSecondary';
  const arrow = ARROWS[surprise?.comparison];
  return (
    <View className="max-w-full shrink flex-row items-center">
      <Text
        numeric
        variant={large ? 'headline' : variant}
        weight={isActual || large ? 'bold' : 'medium'}
        tone={tone}
        className="shrink"
      >
        {formatFigure(event[name])}
      </Text>
      {arrow && <Icon icon={arrow} size={large ? 18 : 12} tone={tone} />}
    </View>
  );
}

/** Actual, forecast and previous in three small columns. */
export function FigureLine({ event }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row gap-1">
      {FIGURE_NAMES.map((name) => (
        <View key={name} className="flex-1 flex-row flex-wrap items-center gap-x-1">
          <Text variant="caption" tone="textSecondary">
            {t(`calendar.shortFigures.${name}`)}
          </Text>
          <EventFigure event={event} name={name} />
        </View>
      ))}
    </View>
  );
}
