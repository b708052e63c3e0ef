import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { useElapsedCount } from '../../hooks/releases/useReleases';
import { describeEvent, formatFigure } from '../../i18n/events';
import { isolateLeftToRight } from '../../i18n/numbers';
import { EventFigure, hasFigures, REVISED_STYLE } from '../calendar/EventFigures';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { VerdictPill } from './ReleaseFigures';

/** A missing figure counts as due for as long as the server polls fast for it. */
const DUE_MS = 10 * MINUTE_MS;
const COLUMN_CLASS_NAME = 'w-[50px]';

function Heading({ label, className }) {
  return (
    <Text aria-hidden variant="caption" tone="textSecondary" align="end" className={className}>
      {label}
    </Text>
  );
}

function FigureCell({ figure, ...props }) {
  return (
    <Text
      numeric
      adjustsFontSizeToFit
      variant="secondary"
      align="end"
      numberOfLines={1}
      className={COLUMN_CLASS_NAME}
      {...props}
    >
      {formatFigure(figure)}
    </Text>
  );
}

function FigureRow({ event, isLead }) {
  return (
    <View
      accessible
      testID="releaseFigure"
      aria-label={describeEvent(event)}
      className="min-h-7 flex-row items-center gap-1"
    >
      <Text
        variant={isLead ? 'label' : 'secondary'}
        weight={isLead ? 'bold' : 'regular'}
        numberOfLines={2}
        className="flex-1"
      >
        {event.title}
      </Text>
      {hasFigures(event) && (
        <>
          <EventFigure event={event} name="actual" variant="label" large={isLead} />
          <FigureCell figure={event.forecast} />
          <FigureCell
            figure={event.previous}
            tone="textSecondary"
            style={event.revisedFrom ? REVISED_STYLE : undefined}
          />
        </>
      )}
    </View>
  );
}

/** Names both numbers of each revised figure among `events`. */
export function RevisionNotes({ events }) {
  const { t } = useTranslation();
  return events
    .filter(({ revisedFrom }) => revisedFrom)
    .map(({ id, title, revisedFrom, previous }) => {
      const [from, to] = [revisedFrom, previous].map(formatFigure).map(isolateLeftToRight);
      return (
        <Text key={id} variant="caption" tone="textSecondary">
          {t('releases.revision', { title, from, to })}
        </Text>
      );
    });
}

/** Every figure of a release under its verdict. */
export function FigureTable({ release }) {
  const { t } = useTranslation();
  const { lead, events } = release;
  const isDue = useElapsedCount(release.time, [0, DUE_MS]) === 1 && !lead.cancelled;
  return (
    <Card aria-live="polite" className="px-3.5 py-2">
      <View className="min-h-6 flex-row items-center gap-1">
        <View className="flex-1 items-start">
          <VerdictPill release={release} />
          {isDue && hasFigures(lead) && !lead.actual && (
            <Pill tint="accent" label={t('releases.due')} />
          )}
        </View>
        <Heading label={t('event.figures.actual')} />
        <Heading label={t('calendar.shortFigures.forecast')} className={COLUMN_CLASS_NAME} />
        <Heading label={t('calendar.shortFigures.previous')} className={COLUMN_CLASS_NAME} />
      </View>
      {events.map((event) => (
        <FigureRow key={event.id} event={event} isLead={event === lead} />
      ))}
      <RevisionNotes events={events} />
    </Card>
  );
}
