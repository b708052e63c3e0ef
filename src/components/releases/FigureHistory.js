import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { useFigureHistory } from '../../hooks/releases/useIndicator';
import { formatDate } from '../../i18n/dates';
import { formatFigure } from '../../i18n/events';
import { parseFigure } from '../../utils/releases/barScale';
import { EventFigure, hasFigures } from '../calendar/EventFigures';
import { Card } from '../common/Card';
import { RetryNotice } from '../common/RetryNotice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { BarChart } from './BarChart';
import { RevisionNote } from './FigureTable';
import { ReleaseFigures } from './ReleaseFigures';

const OUTCOME_TONES = { better: 'positive', worse: 'negative' };

function Expectation({ event, name }) {
  const { t } = useTranslation();
  if (!event[name]) return null;
  return (
    <View accessible className="shrink items-start">
      <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {t(`event.figures.${name}`)}
      </Text>
      <EventFigure large event={event} name={name} />
    </View>
  );
}

function FigureBars({ items }) {
  const { t } = useTranslation();
  const months = new Set(items.map(({ time }) => time.slice(0, 7)));
  const dateStyle = months.size === items.length ? 'month' : 'dayMonth';
  const bars = items.map(({ eventId, time, actual, forecast, surprise }) => ({
    key: eventId,
    label: formatDate(time, dateStyle),
    value: parseFigure(actual).value,
    reference: parseFigure(forecast)?.value,
    tone: OUTCOME_TONES[surprise?.outcome] ?? (surprise ? 'accent' : 'textSecondary'),
  }));
  const descriptions = items.map(({ time, actual, forecast }) =>
    [
      formatDate(time, 'dayMonth'),
      formatFigure(actual),
      forecast && t('reactions.versus', { forecast: formatFigure(forecast) }),
    ].join(' '),
  );
  const { suffix } = parseFigure(items.at(-1).actual);
  return <BarChart bars={bars} suffix={suffix} label={descriptions.join(', ')} />;
}

/** The event's past actuals against their forecasts; `showsExpectations` adds the next ones. */
export function FigureHistory({ event, release, showsExpectations }) {
  const { t } = useTranslation();
  const { query, items } = useFigureHistory(event, hasFigures(event));
  const hasBars = items.length > (showsExpectations ? 0 : 1);
  const otherEvents = release.events.filter(({ id }) => id !== event.id);
  const hasExpectations = showsExpectations && (hasFigures(event) || otherEvents.length > 0);
  const hasFailed = query.isError && !query.data;
  if (!hasExpectations && !hasBars && !query.isLoading && !hasFailed) return null;

  return (
    <Card testID="figureHistory" className="gap-2 px-3.5 py-3">
      <View className="flex-row items-center gap-5">
        {showsExpectations ? (
          <>
            <Expectation event={event} name="forecast" />
            <Expectation event={event} name="previous" />
          </>
        ) : (
          <Text role="heading" variant="label" weight="bold" className="shrink">
            {t('reactions.pastReleases')}
          </Text>
        )}
        {hasBars && (
          <Text
            variant="caption"
            tone="textSecondary"
            align="end"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            className="flex-1"
          >
            {t('event.historyLegend')}
          </Text>
        )}
      </View>
      {showsExpectations && <RevisionNote event={event} />}
      {hasBars && <FigureBars items={items} />}
      {query.isLoading && (
        <Skeleton>
          <SkeletonBlock className="h-28" />
        </Skeleton>
      )}
      {hasFailed && <RetryNotice query={query} message={t('event.historyError')} />}
      {showsExpectations && otherEvents.length > 0 && (
        <View className="border-t border-border pt-2">
          <ReleaseFigures events={otherEvents} />
        </View>
      )}
    </Card>
  );
}
