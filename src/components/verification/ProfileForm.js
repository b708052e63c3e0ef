import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppForm } from '../../hooks/common/useAppForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useSaveProfile } from '../../hooks/verification/useVerification';
import { getErrorMessage } from '../../i18n/errors';
import { showSuccess } from '../../services/shell/feedback';
import { goBack } from '../../services/shell/navigation';
import { listOutdatedKinds } from '../../utils/verification/verification';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { ScrollBody } from '../common/ScrollBody';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { NewProofDialog } from './NewProofDialog';
import { ProfileFields } from './ProfileFields';

const FIELDS_BY_REASON = { underage: 'dob', invalid_dob: 'dob', invalid_phone: 'phone' };

/** Returns `[fieldName, message]` for each field that `error` is about; `root` if it names none. */
function listFieldErrors(error, t) {
  const invalidFields = Object.keys(error.details?.fields ?? {});
  if (invalidFields.length > 0) {
    return invalidFields.map((name) => [name, t(`profile.errors.${name}`)]);
  }
  return [[FIELDS_BY_REASON[error.reason] ?? 'root', getErrorMessage(error)]];
}

export function ProfileForm({ profile, documents }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { complete, identityLocked, ...savedDetails } = profile;
  const form = useAppForm({
    mode: 'onSubmit',
    values: savedDetails,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty, errors } = form.formState;
  const { mutate, isPending, isSuccess, variables } = useSaveProfile();
  const [isIdentityUnlocked, setIsIdentityUnlocked] = useState(false);
  const [unconfirmedChange, setUnconfirmedChange] = useState(null);

  // In an effect, so that DiscardChangesDialog has rendered the success and permits navigation.
  useEffect(() => {
    if (!isSuccess) return;
    if (variables.replaceIdentity) router.dismissTo('/verification');
    else goBack();
  }, [isSuccess, variables]);

  function saveChange({ details, outdatedKinds }) {
    setUnconfirmedChange(null);
    const body = outdatedKinds.includes('identity')
      ? { ...details, replaceIdentity: true }
      : details;
    mutate(body, {
      onSuccess: () => showSuccess(t('profile.saved')),
      onError(error) {
        for (const [name, message] of listFieldErrors(error, t)) {
          form.setError(name, { message }, { shouldFocus: true });
        }
      },
    });
  }

  function submitDetails(details) {
    Keyboard.dismiss();
    const change = { details, outdatedKinds: listOutdatedKinds(profile, details, documents) };
    if (change.outdatedKinds.length > 0) setUnconfirmedChange(change);
    else saveChange(change);
  }

  const footer = (
    <>
      {errors.root && <FieldError message={errors.root.message} />}
      <Button
        label={t('common.save')}
        disabled={isOffline || (complete && !isDirty)}
        loading={isPending}
        onPress={form.handleSubmit(submitDetails)}
      />
    </>
  );

  return (
    <>
      <ScrollBody footer={footer}>
        <ProfileFields
          form={form}
          isIdentityLocked={identityLocked && !isIdentityUnlocked}
          onUnlockIdentity={() => setIsIdentityUnlocked(true)}
        />
      </ScrollBody>
      {unconfirmedChange && (
        <NewProofDialog
          kinds={unconfirmedChange.outdatedKinds}
          onConfirm={() => saveChange(unconfirmedChange)}
          onCancel={() => setUnconfirmedChange(null)}
        />
      )}
      <DiscardChangesDialog hasChanges={isDirty && !isSuccess} />
    </>
  );
}
