import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

/** While `hasChanges`, asks before the screen is left by any button or gesture. */
export function DiscardChangesDialog({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function discardChanges() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmDialog
      destructive
      visible={pendingAction !== null}
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );
}
