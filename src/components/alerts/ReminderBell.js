import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertToggle, useEventReminder } from '../../hooks/alerts/useAlerts';
import { getServerTime, useClockStore } from '../../stores/clockStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { canSetReminder, fitTimingToEvent } from '../../utils/alerts/reminders';
import { IconButton } from '../common/IconButton';
import { describeTiming } from './alertText';
import { ReminderSheet } from './ReminderSheet';

function AvailableBell({ event }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const alert = useEventReminder(event.id);
  const { isOn, toggleAlert } = useAlertToggle(alert, (timing) =>
    t('alerts.reminderSet', { timing: describeTiming(timing) }),
  );

  function handlePress() {
    // One tap must not remove or replace the reminder of a whole series.
    if (alert?.repeats) {
      setIsOpen(true);
      return;
    }
    const { lastReminder } = useSettingsStore.getState();
    const timing = fitTimingToEvent(lastReminder, event, getServerTime());
    toggleAlert({ type: 'event', eventId: event.id, ...timing });
  }

  return (
    <>
      <IconButton
        plain
        role="switch"
        aria-checked={isOn}
        icon={isOn ? BellRing : Bell}
        size={20}
        tone={isOn ? 'accentText' : 'textSecondary'}
        label={`${t('alerts.remindMe')}, ${event.title}`}
        onPress={handlePress}
        onLongPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderSheet visible event={event} alert={alert} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** Sets the last-used reminder for `event` in one tap, or removes it. A long press edits it. */
export function ReminderBell({ event }) {
  const isAvailable = useClockStore(({ now }) => canSetReminder(event, now));
  return isAvailable ? <AvailableBell event={event} /> : null;
}
