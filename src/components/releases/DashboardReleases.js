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
import { hasFigures } from '../calendar/EventFigures';
import { ListCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { RetryNotice } from '../common/RetryNotice';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ExposureLine } from '../positions/ExposureLine';
import { Countdown } from './Countdown';
import { MoveSinceRelease } from './MoveSinceRelease';
import { ReleaseFigures } from './ReleaseFigures';
import { ReleaseHeading } from './ReleaseHeading';

function ReleaseStatus({ lead }) {
  const { t } = useTranslation();
  const isReleased = useElapsedCount(lead.time, [0]) > 0;
  if (!isReleased) return <Countdown time={lead.time} />;
  if (lead.actual) return null;
  return <Pill tint="accent" label={hasFigures(lead) ? t('releases.due') : t('releases.now')} />;
}

function ReleaseRow({ release }) {
  const { lead, time, events } = release;
  const [instrument] = useEventPairs(lead);
  return (
    <Touchable
      testID="liveRelease"
      onPress={() => router.push(`/event/${lead.id}`)}
      className="gap-0.5 py-2"
    >
      <ReleaseHeading
        release={release}
        detail={formatDate(time, 'time')}
        status={<ReleaseStatus lead={lead} />}
      />
      <ReleaseFigures events={events} />
      {instrument && <MoveSinceRelease time={time} instrument={instrument} />}
      <ExposureLine event={lead} />
    </Touchable>
  );
}

function ReleaseCard({ symbols }) {
  const { t } = useTranslation();
  const { query, releases } = useLiveReleases(symbols);
  if (query.data === undefined && query.isError) {
    return <RetryNotice query={query} message={t('releases.loadError')} />;
  }
  return (
    <ListCard>
      {query.data === undefined && <ListSkeleton rowCount={1} />}
      {releases.map((release) => (
        <ReleaseRow key={release.key} release={release} />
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
    <View className="px-4 pt-0.5">
      <ReleaseCard symbols={symbols} />
    </View>
  );
}
