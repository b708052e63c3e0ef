import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { useNow } from '../../hooks/common/useClock';
import { useElapsedCount } from '../../hooks/releases/useReleases';
import { splitCountdown } from '../../utils/releases/releases';
import { TINTS } from '../common/Pill';
import { Text } from '../common/Text';

function Timer({ text, tint, numeric, children }) {
  const { className, tone } = TINTS[tint];
  return (
    <View
      role="timer"
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}
    >
      {children}
      <Text
        numeric={numeric}
        variant="caption"
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

/** The time left until `time` on the server's clock. */
export function Countdown({ time }) {
  const { t } = useTranslation();
  const { days, hours, clock } = splitCountdown(Date.parse(time) - useNow(SECOND_MS));
  const text = days > 0 ? t('releases.daysAndHours', { days, hours }) : clock;
  return <Timer numeric={days === 0} tint="accent" text={text} />;
}

function TimeSince({ time }) {
  const { clock } = splitCountdown(useNow(SECOND_MS) - Date.parse(time));
  return (
    <Timer numeric tint="negative" text={`+${clock}`}>
      <View className="h-2 w-2 rounded-full bg-negative" />
    </Timer>
  );
}

/** The countdown to `time`, and then the time since. */
export function ReleaseClock({ time }) {
  return useElapsedCount(time, [0]) > 0 ? <TimeSince time={time} /> : <Countdown time={time} />;
}
