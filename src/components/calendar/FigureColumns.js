import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { FIGURE_NAMES, formatFigure } from '../../i18n/events';
import { Text } from '../common/Text';
import { EventFigure, REVISED_STYLE } from './EventFigures';

const COLUMN_CLASS_NAMES = {
  actual: 'min-w-[52px] items-end',
  forecast: 'min-w-[54px] items-end ps-1.5',
  previous: 'min-w-[54px] items-end ps-1.5',
};

export function FigureHeadings() {
  const { t } = useTranslation();
  return FIGURE_NAMES.map((name) => (
    <View key={name} aria-hidden className={COLUMN_CLASS_NAMES[name]}>
      <Text variant="micro" tone="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
        {name === 'actual' ? t('event.figures.actual') : t(`calendar.shortFigures.${name}`)}
      </Text>
    </View>
  ));
}

/** An event's figures, aligned with FigureHeadings. A long figure widens its column. */
export function FigureColumns({ event }) {
  return (
    <>
      <View className={`ms-auto ${COLUMN_CLASS_NAMES.actual}`}>
        <EventFigure event={event} name="actual" />
      </View>
      <View className={COLUMN_CLASS_NAMES.forecast}>
        <EventFigure event={event} name="forecast" />
      </View>
      <View className={COLUMN_CLASS_NAMES.previous}>
        <Text
          numeric
          variant="caption"
          tone="textSecondary"
          style={event.revisedFrom ? REVISED_STYLE : undefined}
        >
          {formatFigure(event.previous)}
        </Text>
      </View>
    </>
  );
}
