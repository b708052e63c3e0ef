import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/common/useClock';
import { splitCountdown } from '../../utils/releases/releases';
import { Text } from '../common/Text';

/** The time left until `time` on the server's clock. */
export function Countdown({ time, variant = 'caption' }) {
  const { t } = useTranslation();
  const { days, clock } = splitCountdown(Date.parse(time) - useNow(SECOND_MS));
  return (
    <View role="timer" className="rounded-full bg-accentContainer px-3 py-1">
      <Text numeric={days === 0} variant={variant} weight="bold" tone="accentText">
        {days > 0 ? t('releases.days', { count: days }) : clock}
      </Text>
    </View>
  );
}
