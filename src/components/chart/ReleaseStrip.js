import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { usePairReleases, useReleaseAt } from '../../hooks/chart/useChartReleases';
import { useNow } from '../../hooks/common/useClock';
import { useTypicalMoves } from '../../hooks/releases/useTypicalMoves';
import { formatTimeLeft } from '../../i18n/candleTimes';
import { formatFigure } from '../../i18n/events';
import { formatDecimal, isolateLeftToRight } from '../../i18n/numbers';
import { EventFigure } from '../calendar/EventFigures';
import { INSET_CLASS_NAME } from '../common/Card';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const SLOT_CLASS_NAME = 'h-11 justify-center';
const BAR_CLASS_NAME = `h-8 flex-row items-center gap-2 rounded-[10px] px-2 ${INSET_CLASS_NAME}`;

function StripText(props) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      {...props}
    />
  );
}

function TimeLeft({ time }) {
  const { t } = useTranslation();
  const milliseconds = Date.parse(time) - useNow(SECOND_MS);
  return (
    <StripText
      weight="bold"
      tone="accentText"
      className="shrink-0"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {milliseconds > 0 ? formatTimeLeft(milliseconds) : t('releases.due')}
    </StripText>
  );
}

function Strip({ event, detail, children }) {
  return (
    <Touchable
      testID="releaseStrip"
      onPress={() => router.push(`/event/${event.id}`)}
      className={SLOT_CLASS_NAME}
    >
      <View className={BAR_CLASS_NAME}>
        <Flag country={event.country} size={16} />
        <StripText weight="semibold" className="shrink">
          {event.title}
        </StripText>
        <StripText tone="textSecondary" className="max-w-[40%] shrink-0">
          {detail}
        </StripText>
        <View className="ms-auto flex-row items-center gap-2">
          {children}
          <Icon directional icon={ChevronRight} size={14} tone="textSecondary" />
        </View>
      </View>
    </Touchable>
  );
}

/** Stands in for a release, at the same height, so that its arrival does not resize the plot. */
function EmptyStrip({ query }) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <View className={SLOT_CLASS_NAME}>
        <View className={BAR_CLASS_NAME}>
          <StripText tone="textSecondary" className="shrink">
            {t('chart.noRelease')}
          </StripText>
        </View>
      </View>
    );
  }
  if (!query.isError) {
    return (
      <Skeleton className={SLOT_CLASS_NAME}>
        <SkeletonBlock className="h-8" />
      </Skeleton>
    );
  }
  return (
    <Touchable onPress={() => query.refetch()} className={SLOT_CLASS_NAME}>
      <View className={BAR_CLASS_NAME}>
        <StripText tone="textSecondary" className="flex-1">
          {t('releases.loadError')}
        </StripText>
        <StripText weight="semibold" tone="accentText">
          {t('common.retry')}
        </StripText>
      </View>
    </Touchable>
  );
}

function ResultStrip({ event }) {
  const { t } = useTranslation();
  const forecast = event.forecast && isolateLeftToRight(formatFigure(event.forecast));
  return (
    <Strip event={event}>
      {Boolean(event.actual) && <EventFigure event={event} name="actual" variant="caption" />}
      {Boolean(event.actual && forecast) && (
        <StripText tone="textSecondary" className="shrink-0">
          {t('reactions.versus', { forecast })}
        </StripText>
      )}
    </Strip>
  );
}

/** Counts down to the pair's next high-volatility release, and then shows its result. */
export function NextReleaseStrip({ symbol }) {
  const { t } = useTranslation();
  const { query, recent, upcoming } = usePairReleases(symbol);
  const event = (recent ?? upcoming[0])?.lead;
  const move = useTypicalMoves(event ? [event] : [], symbol)[event?.id];
  if (!event) return <EmptyStrip query={query} />;
  if (event.actual) return <ResultStrip event={event} />;
  return (
    <Strip
      event={event}
      detail={move && t('chart.typicalMove', { pips: formatDecimal(move.pips, 0) })}
    >
      <TimeLeft time={event.time} />
    </Strip>
  );
}

export function PastReleaseStrip({ symbol, time }) {
  const release = useReleaseAt(symbol, time);
  return release ? <ResultStrip event={release.lead} /> : null;
}
