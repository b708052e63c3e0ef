import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { useSaveAlert } from '../../hooks/alerts/useAlerts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { useNow } from '../../hooks/common/useClock';
import { formatDate } from '../../i18n/dates';
import { getErrorMessage } from '../../i18n/errors';
import { useSettingsStore } from '../../stores/settingsStore';
import {
  canSetReminder,
  fitTiming,
  isFigureAhead,
  LEAD_MINUTES,
  listAvailableLeads,
} from '../../utils/alerts/reminders';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Field, FieldError } from '../common/Field';
import { Flag } from '../common/Flag';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SubmissionNotice } from '../common/SubmissionNotice';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { DeleteAlertButton } from './DeleteAlertDialog';

function ReminderForm({ alert, fixedValues, leads, hasFigure, onClose }) {
  const { t } = useTranslation();
  const lastReminder = useSettingsStore((state) => state.lastReminder);
  const { values, setValue } = useAppForm({
    defaultValues: {
      leadMinutes: alert?.leadMinutes ?? lastReminder.leadMinutes,
      sendsFigure: alert?.sendsFigure ?? lastReminder.sendsFigure,
      repeats: Boolean(alert?.repeats),
    },
  });
  const action = useSaveAlert({
    alert,
    fixedValues,
    successMessage: t('alerts.reminderSaved'),
    onClose,
  });
  const { leadMinutes, sendsFigure } = fitTiming(values, leads, hasFigure);

  function saveReminder() {
    const preferredTiming = { leadMinutes: values.leadMinutes, sendsFigure: values.sendsFigure };
    useSettingsStore.setState({ lastReminder: preferredTiming });
    const repeatsChange =
      values.repeats === Boolean(alert?.repeats) ? {} : { repeats: values.repeats };
    action.submitAlert({ leadMinutes, sendsFigure, ...repeatsChange });
  }

  return (
    <>
      {leadMinutes === null ? (
        <Notice message={t('alerts.figureOnly')} />
      ) : (
        <Field label={t('alerts.leadLabel')}>
          <ChipGroup>
            {leads.map((minutes) => (
              <Chip
                key={minutes}
                label={t('alerts.minutes', { minutes })}
                selected={minutes === leadMinutes}
                onPress={() => setValue('leadMinutes', minutes)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {hasFigure && leadMinutes !== null && (
        <ListRow
          title={t('alerts.sendFigure')}
          subtitle={t('alerts.sendFigureHint')}
          trailing={
            <Switch
              label={t('alerts.sendFigure')}
              value={sendsFigure}
              onValueChange={(isOn) => setValue('sendsFigure', isOn)}
            />
          }
        />
      )}
      {fixedValues.type === 'event' && (
        <ListRow
          title={t('alerts.repeat.label')}
          subtitle={t('alerts.repeat.hint')}
          trailing={
            <Switch
              label={t('alerts.repeat.label')}
              value={values.repeats}
              onValueChange={(isOn) => setValue('repeats', isOn)}
            />
          }
        />
      )}
      {action.error && <FieldError message={getErrorMessage(action.error)} />}
      <SubmissionNotice mutation={action} />
      <Button
        icon={alert ? undefined : BellPlus}
        label={alert ? t('common.save') : t('alerts.setReminder')}
        loading={action.isPending}
        disabled={action.isBlocked}
        onPress={saveReminder}
      />
    </>
  );
}

function EventReminderFields({ event, ...formProps }) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const repeats = formProps.alert?.repeats;
  return (
    <>
      <ListRow
        leading={<Flag country={event.country} size={34} />}
        title={event.title}
        subtitle={formatDate(event.time, 'weekdayTime')}
      />
      {repeats || canSetReminder(event, now) ? (
        <ReminderForm
          {...formProps}
          fixedValues={{ type: 'event', eventId: event.id }}
          leads={repeats ? LEAD_MINUTES : listAvailableLeads(event, now)}
          hasFigure={repeats || isFigureAhead(event, now)}
        />
      ) : (
        <Notice message={event.cancelled ? t('refusals.event_cancelled') : t('alerts.tooLate')} />
      )}
    </>
  );
}

function StandingReminderFields(formProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="textSecondary">{t('alerts.standing.description')}</Text>
      <ReminderForm
        {...formProps}
        hasFigure
        fixedValues={{ type: 'portfolio' }}
        leads={LEAD_MINUTES}
      />
    </>
  );
}

/** Creates or edits the reminder of `event`; without an event, the standing reminder. */
export function ReminderSheet({ event, alert, visible, onClose }) {
  const { t } = useTranslation();
  const Fields = event ? EventReminderFields : StandingReminderFields;
  return (
    <Sheet
      visible={visible}
      title={event ? t('alerts.reminder') : t('alerts.standing.title')}
      onClose={onClose}
    >
      <Fields event={event} alert={alert} onClose={onClose} />
      {alert && (
        <View className="-mt-2">
          <DeleteAlertButton alert={alert} onDeleted={onClose} />
        </View>
      )}
    </Sheet>
  );
}
