import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventReminder } from '../../hooks/alerts/useAlerts';
import { useClockStore } from '../../stores/clockStore';
import { canSetReminder } from '../../utils/alerts/reminders';
import { Button } from '../common/Button';
import { describeTiming } from './alertText';
import { ReminderSheet } from './ReminderSheet';

/** "Remind me", or the reminder that is set. An event that is over or cancelled has no button. */
export function ReminderButton({ event }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isAvailable = useClockStore(({ now }) => canSetReminder(event, now));
  const alert = useEventReminder(event.id);
  const buttonProps = alert?.active
    ? {
        variant: 'secondary',
        icon: BellRing,
        label: t('alerts.reminderSet', { timing: describeTiming(alert) }),
      }
    : { icon: BellPlus, label: t('alerts.remindMe') };

  return (
    <>
      {isAvailable && (
        <Button dense {...buttonProps} onPress={() => setIsOpen(true)} className="grow" />
      )}
      <ReminderSheet
        event={event}
        alert={alert}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
