import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClockStore } from '../../stores/clockStore';
import { canSetReminder } from '../../utils/alerts/reminders';
import { DEFAULT_WINDOW_MINUTES } from '../../utils/releases/releases';
import { ReminderButton } from '../alerts/ReminderButton';
import { Button } from '../common/Button';
import { OpenPlatformButton } from '../platforms/OpenPlatformButton';

/** Opens the calculator for `symbol`, with the typical range `rangePips` as the stop. */
export function PositionSizeButton({ symbol, rangePips, ...props }) {
  const params = {
    symbol,
    ...(rangePips > 0 ? { stopPips: rangePips.toFixed(1) } : { tab: 'position' }),
  };
  return (
    <Button
      variant="secondary"
      icon={Calculator}
      onPress={() => router.push({ pathname: '/calculators', params })}
      {...props}
    />
  );
}

export function EventActions({ event, instrument, summary, isLive, children }) {
  const { t } = useTranslation();
  const hasReminder = useClockStore(({ now }) => canSetReminder(event, now));
  return (
    <View className="flex-row gap-2.5">
      {instrument && (
        <View className="flex-1">
          <PositionSizeButton
            dense
            symbol={instrument.symbol}
            rangePips={summary?.windows[DEFAULT_WINDOW_MINUTES].medianRangePips}
            label={t('event.positionSize')}
            // Beside two more controls, the label needs the icon's width.
            icon={hasReminder ? undefined : Calculator}
            className="grow"
          />
        </View>
      )}
      {hasReminder && (
        <View className="flex-1">
          <ReminderButton event={event} />
        </View>
      )}
      {isLive && instrument && (
        <OpenPlatformButton
          compact
          dense
          symbol={instrument.symbol}
          variant={hasReminder ? 'secondary' : 'primary'}
        />
      )}
      {/* A fourth control does not fit. */}
      {!(isLive && hasReminder) && children}
    </View>
  );
}
