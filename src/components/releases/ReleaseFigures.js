import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { describeEvent, formatFigure } from '../../i18n/events';
import { isolateLeftToRight } from '../../i18n/numbers';
import { EventFigure } from '../calendar/EventFigures';
import { Flag } from '../common/Flag';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const VERDICT_TINTS = { better: 'positive', worse: 'negative', mixed: 'accent' };

/** A release's one verdict, such as "Mixed for USD"; nothing until it has one. */
export function VerdictPill({ release: { verdict, currency }, className }) {
  const { t } = useTranslation();
  if (!verdict) return null;
  const label =
    verdict in VERDICT_TINTS && currency
      ? t(`releases.verdicts.${verdict}`, { currency })
      : t(`event.surprises.${verdict}`);
  return <Pill label={label} tint={VERDICT_TINTS[verdict]} className={className} />;
}

function Expectation({ event }) {
  const { t } = useTranslation();
  const name = ['forecast', 'previous'].find((figureName) => event[figureName]);
  if (!name) return null;
  return (
    <>
      <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {t(`event.figures.${name}`)}
      </Text>
      <Text numeric variant="label" weight="bold" align="end" className="min-w-11">
        {formatFigure(event[name])}
      </Text>
    </>
  );
}

function Result({ event }) {
  const { t } = useTranslation();
  const forecast = isolateLeftToRight(formatFigure(event.forecast));
  return (
    <>
      <EventFigure event={event} name="actual" variant="label" />
      <Text
        variant="caption"
        tone="textSecondary"
        align="end"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        className="min-w-14"
      >
        {event.forecast && t('reactions.versus', { forecast })}
      </Text>
    </>
  );
}

/** One line for each of a release's `events`: its forecast, and then its actual against that. */
export function ReleaseFigures({ events, showsFlags = false }) {
  return (
    <View className="gap-1">
      {events.map((event) => (
        <View
          key={event.id}
          accessible
          testID="releaseFigure"
          aria-label={describeEvent(event)}
          className="flex-row items-center gap-2"
        >
          {showsFlags && <Flag country={event.country} size={14} />}
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FIGURE_SCALE} className="flex-1">
            {event.title}
          </Text>
          {event.actual ? <Result event={event} /> : <Expectation event={event} />}
        </View>
      ))}
    </View>
  );
}
