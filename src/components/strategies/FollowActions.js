import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useStopFollow } from '../../hooks/strategies/useStrategies';
import { getErrorMessage } from '../../i18n/errors';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { showSuccess } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

function UnfollowDialog({ follow, onClose }) {
  const { t } = useTranslation();
  const mutation = useStopFollow();
  const name = follow.managerAlias;
  const amount = isolateLeftToRight(formatMoney(follow.amount, follow.currency));

  function handleStopped() {
    onClose();
    showSuccess(t('strategies.unfollowed', { name }));
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('strategies.unfollowTitle', { name })}
      message={t('strategies.unfollowMessage', { amount })}
      error={mutation.error && getErrorMessage(mutation.error)}
      confirmLabel={t('strategies.confirmUnfollow')}
      cancelLabel={t('strategies.keepFollowing')}
      loading={mutation.isPending}
      onConfirm={() => mutation.mutate(follow.id, { onSuccess: handleStopped })}
      onCancel={onClose}
    />
  );
}

export function FollowActions({ strategy, follow }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [followToStop, setFollowToStop] = useState(null);
  return (
    <>
      {follow?.status === 'active' ? (
        <Button
          variant="danger"
          label={t('strategies.unfollow')}
          disabled={isOffline}
          onPress={() => setFollowToStop(follow)}
        />
      ) : (
        <Button
          icon={UserRoundPlus}
          label={t('strategies.follow')}
          disabled={isOffline || !strategy.isListed}
          onPress={() => router.push(`/strategy/${strategy.id}/follow`)}
        />
      )}
      {followToStop && !isOffline && (
        <UnfollowDialog follow={followToStop} onClose={() => setFollowToStop(null)} />
      )}
    </>
  );
}
