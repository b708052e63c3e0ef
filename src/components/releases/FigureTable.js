import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { useElapsedCount } from '../../hooks/releases/useReleases';
import { describeEvent, formatFigure } from '../../i18n/events';
import { i18n } from '../../i18n/index';
import { isolateLeftToRight } from '../../i18n/numbers';
import { EventFigure, hasFigures, REVISED_STYLE } from '../calendar/EventFigures';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { VerdictPill } from './ReleaseFigures';

/** A missing figure counts as due for as long as the server polls fast for it. */
const DUE_MS = 10 * MINUTE_MS;
const COLUMN_CLASS_NAME = 'w-[50px] shrink-0';
const REPLACED_STYLE = { textDecorationLine: 'line-through' };

function describeRevision({ revisedFrom, previous }) {
  const [from, to] = [revisedFrom, previous].map(formatFigure).map(isolateLeftToRight);
  return i18n.t('releases.revision', { from, to });
}

function Heading({ label, className }) {
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="textSecondary"
      align="end"
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      className={className}
    >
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
      testID="figureRow"
      aria-label={[describeEvent(event), event.revisedFrom && describeRevision(event)]
        .filter(Boolean)
        .join(', ')}
      className="min-h-7 flex-row items-center gap-1 py-0.5"
    >
      <Text
        variant={isLead ? 'label' : 'secondary'}
        weight={isLead ? 'bold' : 'regular'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        className="flex-1"
      >
        {event.title}
      </Text>
      {hasFigures(event) && (
        <>
          <EventFigure event={event} name="actual" variant="label" large={isLead} />
          <FigureCell figure={event.forecast} />
          <View>
            <FigureCell
              figure={event.previous}
              tone="textSecondary"
              style={event.revisedFrom ? REVISED_STYLE : undefined}
            />
            {Boolean(event.revisedFrom) && !isLead && (
              <FigureCell
                figure={event.revisedFrom}
                variant="micro"
                tone="textSecondary"
                style={REPLACED_STYLE}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

/** Names both numbers of the event's previous figure, if it was revised. */
export function RevisionNote({ event }) {
  if (!event.revisedFrom) return null;
  return (
    <Text variant="caption" tone="textSecondary">
      {describeRevision(event)}
    </Text>
  );
}

/** Every figure of a release under its verdict. */
export function FigureTable({ release }) {
  const { t } = useTranslation();
  const { lead, events } = release;
  const isDue = useElapsedCount(release.time, [0, DUE_MS]) === 1 && !lead.cancelled;
  return (
    <Card testID="figureTable" aria-live="polite" className="px-3.5 py-2">
      <View className="min-h-6 flex-row items-center gap-1">
        <View className="flex-1 items-start">
          <VerdictPill release={release} className="max-w-full" />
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
      <RevisionNote event={lead} />
    </Card>
  );
}
