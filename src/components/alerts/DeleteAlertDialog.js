import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAlert } from '../../hooks/alerts/useAlerts';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { isReminder } from './alertText';

export function DeleteAlertDialog({ alert, onCancel, onDeleted }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeleteAlert(onDeleted);
  return (
    <ConfirmDialog
      visible
      destructive
      title={isReminder(alert) ? t('alerts.deleteReminderTitle') : t('alerts.deleteAlertTitle')}
      message={t('alerts.deleteMessage')}
      error={error && getErrorMessage(error)}
      confirmLabel={t('common.delete')}
      loading={isPending}
      onConfirm={() => mutate(alert)}
      onCancel={onCancel}
    />
  );
}

/** Deletes without a swipe, from an alert's sheet. */
export function DeleteAlertButton({ alert, onDeleted }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon={Trash2}
        label={isReminder(alert) ? t('alerts.deleteReminder') : t('alerts.deleteAlert')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteAlertDialog
          alert={alert}
          onCancel={() => setIsConfirming(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
