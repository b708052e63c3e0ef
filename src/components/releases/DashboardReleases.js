import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useElapsedCount,
  useEventPairs,
  useFollowedSymbols,
  useLiveReleases,
} from '../../hooks/releases/useReleases';
import { formatDate } from '../../i18n/dates';
import { formatFigure } from '../../i18n/events';
import { isolateLeftToRight } from '../../i18n/numbers';
import { EventFigure, hasFigures } from '../calendar/EventFigures';
import { VolatilityBars } from '../calendar/VolatilityBars';
import { ListCard } from '../common/Card';
import { Flag } from '../common/Flag';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Countdown } from './Countdown';
import { MoveSinceRelease } from './MoveSinceRelease';

function ReleaseStatus({ event, isReleased }) {
  const { t } = useTranslation();
  if (!isReleased) return <Countdown time={event.time} />;
  if (event.actual) return <EventFigure large event={event} name="actual" />;
  return <Pill tint="accent" label={hasFigures(event) ? t('releases.due') : t('releases.now')} />;
}

function ReleaseRow({ event, otherCount }) {
  const { t } = useTranslation();
  const [instrument] = useEventPairs(event);
  const isReleased = useElapsedCount(event.time, [0]) > 0;
  const figures = ['forecast', 'previous']
    .filter((name) => event[name])
    .map((name) => t(`releases.${name}`, { value: isolateLeftToRight(formatFigure(event[name])) }));

  return (
    <Touchable
      testID="liveRelease"
      onPress={() => router.push(`/event/${event.id}`)}
      className="gap-1.5 py-3"
    >
      <View className="flex-row items-center gap-3">
        <View className="items-center gap-1">
          <Flag country={event.country} size={28} />
          <VolatilityBars impact={event.impact} />
        </View>
        <View className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" tone="textSecondary">
            {figures.join(' · ') || formatDate(event.time, 'weekdayTime')}
          </Text>
          {otherCount > 0 && (
            <Text variant="caption" tone="textSecondary">
              {t('releases.otherEvents', { count: otherCount })}
            </Text>
          )}
        </View>
        <View className="max-w-[40%]">
          <ReleaseStatus event={event} isReleased={isReleased} />
        </View>
      </View>
      {isReleased && instrument && (
        <View className="ps-10">
          <MoveSinceRelease event={event} instrument={instrument} />
        </View>
      )}
    </Touchable>
  );
}

function ReleaseCard({ symbols }) {
  const { t } = useTranslation();
  const { query, releases } = useLiveReleases(symbols);
  if (query.data === undefined && query.isError) {
    const action = { label: t('common.retry'), onPress: () => query.refetch() };
    return <Notice tint="neutral" message={t('releases.loadError')} action={action} />;
  }
  return (
    <ListCard>
      {query.data === undefined && <ListSkeleton rowCount={1} />}
      {releases.map((release) => (
        <ReleaseRow key={release.event.id} {...release} />
      ))}
      {query.data !== undefined && releases.length === 0 && (
        <Text variant="secondary" tone="textSecondary" className="py-4">
          {t('releases.none')}
        </Text>
      )}
    </ListCard>
  );
}

/** The release that has just come out for the user's pairs, and the countdown to the next one. */
export function DashboardReleases() {
  const symbols = useFollowedSymbols();
  if (symbols.length === 0) return null;
  return (
    <View className="px-4 pt-1">
      <ReleaseCard symbols={symbols} />
    </View>
  );
}
