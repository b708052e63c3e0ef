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
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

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
      className="h-11 justify-center"
    >
      <View className="h-8 flex-row items-center gap-2 rounded-[10px] bg-inset pe-2 ps-2.5">
        <Flag country={event.country} size={16} />
        <StripText weight="semibold" className="shrink">
          {event.title}
        </StripText>
        <StripText tone="textSecondary" className="shrink-0 grow">
          {detail}
        </StripText>
        {children}
        <Icon directional icon={ChevronRight} size={14} tone="textSecondary" />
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
  const { recent, upcoming } = usePairReleases(symbol);
  const event = (recent ?? upcoming[0])?.lead;
  const move = useTypicalMoves(event ? [event] : [], symbol)[event?.id];
  if (!event) return null;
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
