import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useCancelTransaction } from '../../hooks/funds/useTransactions';
import { showError } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Cancels an open transaction, or resumes its unpaid checkout. */
export function TransactionActions({ transaction }) {
  const { t } = useTranslation();
  const { id, kind, method, checkoutUrl } = transaction;
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelTransaction();
  const isCheckout = kind === 'deposit' && method === 'card';

  return (
    <View className="gap-2">
      {checkoutUrl && (
        <Button
          icon={CreditCard}
          label={t('funds.confirmDeposit.card')}
          disabled={isOffline}
          onPress={() => router.push(`/checkout/${id}`)}
        />
      )}
      <Button
        variant="danger"
        label={t(`funds.cancel.${kind}`)}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t(`funds.cancel.${kind}`)}
        message={t(`funds.cancelMessages.${isCheckout ? 'checkout' : kind}`)}
        confirmLabel={t('funds.confirmCancel')}
        cancelLabel={t('funds.keep')}
        loading={cancellation.isPending}
        onConfirm={() =>
          cancellation.mutate(id, { onError: showError, onSettled: () => setIsConfirming(false) })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
