import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useElapsedCount } from '../../hooks/releases/useReleases';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { hasFigures } from '../calendar/EventFigures';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Spread } from '../market/Spread';
import { Countdown } from './Countdown';
import { MoveSinceRelease } from './MoveSinceRelease';

const PHASES = ['upcoming', 'live', 'past'];
const PHASE_STARTS_MS = [0, FRAME_DURATIONS.H1];

function LiveMarket({ event, instrument }) {
  const { t } = useTranslation();
  const isAwaited = hasFigures(event) && !event.actual;
  return (
    <Card testID="liveRelease" className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill
          tint={isAwaited ? 'accent' : 'positive'}
          label={isAwaited ? t('releases.awaited') : t('releases.live')}
        />
        <Spread detailed instrument={instrument} />
      </View>
      <MoveSinceRelease event={event} instrument={instrument} variant="heading" />
    </Card>
  );
}

/** The countdown to an event, and for the hour after it the move of `instrument`, if it has one. */
export function LiveReleaseCard({ event, instrument }) {
  const { t } = useTranslation();
  const phase = PHASES[useElapsedCount(event.time, PHASE_STARTS_MS)];
  if (phase === 'upcoming') {
    return (
      <Card testID="liveRelease" className="flex-row items-center gap-3 px-4 py-3">
        <Text variant="label" tone="textSecondary" className="flex-1">
          {t('releases.timeLeft')}
        </Text>
        <Countdown time={event.time} variant="section" />
      </Card>
    );
  }
  return phase === 'live' && instrument && <LiveMarket event={event} instrument={instrument} />;
}
