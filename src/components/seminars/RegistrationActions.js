import { openURL } from 'expo-linking';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useCancelRegistration, useCreateRegistration } from '../../hooks/seminars/useSeminars';
import { getErrorMessage } from '../../i18n/errors';
import { showError, showSuccess } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FieldError } from '../common/Field';

function CancelDialog({ registrationId, onClose }) {
  const { t } = useTranslation();
  const mutation = useCancelRegistration();

  function handleCancelled() {
    onClose();
    showSuccess(t('seminars.registrationCancelled'));
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('seminars.cancelTitle')}
      message={t('seminars.cancelMessage')}
      error={mutation.error && getErrorMessage(mutation.error)}
      confirmLabel={t('seminars.confirmCancel')}
      cancelLabel={t('seminars.keepSeat')}
      loading={mutation.isPending}
      onConfirm={() => mutation.mutate(registrationId, { onSuccess: handleCancelled })}
      onCancel={onClose}
    />
  );
}

/** Register, or for a user with a seat, Join and Cancel as far as `status` allows them. */
export function RegistrationActions({ seminar, status }) {
  const { t } = useTranslation();
  const { id, registrationId, joiningUrl } = seminar;
  const isOffline = useIsOffline();
  const mutation = useCreateRegistration();
  const [idToCancel, setIdToCancel] = useState(null);
  const isRefusalOutdated = status === 'open' && mutation.error?.reason === 'seminar_full';

  function registerForSeminar() {
    mutation.mutate(id, { onSuccess: () => showSuccess(t('seminars.registered')) });
  }

  function openCancelDialog() {
    mutation.reset();
    setIdToCancel(registrationId);
  }

  return (
    <>
      {!registrationId && mutation.error && !isRefusalOutdated && (
        <FieldError message={getErrorMessage(mutation.error)} />
      )}
      {!registrationId && (
        <Button
          label={t('seminars.register')}
          loading={mutation.isPending}
          disabled={isOffline || status !== 'open'}
          onPress={registerForSeminar}
        />
      )}
      {joiningUrl && status !== 'ended' && (
        <Button
          icon={Video}
          label={t('seminars.join')}
          onPress={() => openURL(joiningUrl).catch(showError)}
        />
      )}
      {status === 'registered' && (
        <Button
          variant="secondary"
          label={t('seminars.cancel')}
          disabled={isOffline}
          onPress={openCancelDialog}
        />
      )}
      {idToCancel && !isOffline && (
        <CancelDialog registrationId={idToCancel} onClose={() => setIdToCancel(null)} />
      )}
    </>
  );
}
