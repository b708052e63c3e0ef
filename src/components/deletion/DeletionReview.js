import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useDeleteUserData } from '../../hooks/deletion/useDeletion';
import { getErrorMessage } from '../../i18n/errors';
import { isolateLeftToRight } from '../../i18n/numbers';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { BlockerList } from './BlockerList';
import { DeletionScope } from './DeletionScope';

export function DeletionReview({ preview, onRefresh }) {
  const { t } = useTranslation();
  const { blockers, retainsRecords, retentionYears } = preview;
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error, closedLogins } = useDeleteUserData();
  const isBlocked = blockers.length > 0;
  // The refetched preview lists the blockers of such a refusal, until they are resolved.
  const showsError = error && error.reason !== 'deletion_blocked';

  function openConfirmation() {
    reset();
    setIsConfirming(true);
  }

  const footer = (
    <>
      {closedLogins.length > 0 && (
        <Notice
          message={t('deletion.closedAccounts', {
            logins: isolateLeftToRight(closedLogins.join(', ')),
          })}
        />
      )}
      {showsError && <Notice tint="negative" message={getErrorMessage(error)} />}
      <Button
        variant="danger"
        icon={Trash}
        label={t('deletion.delete')}
        disabled={isBlocked || isOffline}
        loading={isPending}
        onPress={openConfirmation}
      />
    </>
  );

  function confirmDeletion() {
    setIsConfirming(false);
    mutate();
  }

  return (
    <>
      <ScrollBody footer={footer} onRefresh={onRefresh}>
        {isBlocked && <BlockerList blockers={blockers} />}
        <DeletionScope retainsRecords={retainsRecords} retentionYears={retentionYears} />
      </ScrollBody>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={
          retainsRecords
            ? t('deletion.confirmWithRecords', { count: retentionYears })
            : t('deletion.confirmMessage')
        }
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
