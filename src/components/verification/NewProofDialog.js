import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before a profile change that withdraws the documents of `kinds`. */
export function NewProofDialog({ kinds, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const hasIdentity = kinds.includes('identity');
  const identityTitle = kinds.includes('address')
    ? t('profile.newProof.bothTitle')
    : t('profile.newProof.identityTitle');
  return (
    <ConfirmDialog
      visible
      title={hasIdentity ? identityTitle : t('profile.newProof.title')}
      message={hasIdentity ? t('profile.newProof.identityMessage') : t('profile.newProof.message')}
      confirmLabel={t('profile.newProof.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
