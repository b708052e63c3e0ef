import { useFocusEffect } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refetchUserResources } from '../../services/cache/queryClient';
import { services } from '../../services/providedServices';
import { goBack } from '../../services/shell/navigation';
import { EmptyState } from '../common/EmptyState';
import { ListSkeleton } from '../common/Skeleton';

const Overlay = (props) => <View className="absolute inset-0 bg-background px-4" {...props} />;

/** Closes on the provider's redirect, or once the server reports that the deposit is no longer unpaid. */
export function Checkout({ transaction: { checkoutUrl, returnUrl } }) {
  const { t } = useTranslation();
  const [hasReturned, setHasReturned] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const isFinished = hasReturned || !checkoutUrl;

  useFocusEffect(
    useCallback(() => {
      if (!isFinished) return;
      refetchUserResources('transactions');
      goBack();
    }, [isFinished]),
  );

  if (isFinished) return null;
  const retryAction = {
    label: t('common.retry'),
    onPress: () => setAttemptCount(attemptCount + 1),
  };
  return (
    <services.CheckoutView
      key={attemptCount}
      url={checkoutUrl}
      returnUrl={returnUrl}
      onReturn={() => setHasReturned(true)}
      renderLoading={() => (
        <Overlay>
          <ListSkeleton rowCount={3} />
        </Overlay>
      )}
      renderError={() => (
        <Overlay>
          <EmptyState icon={CloudOff} title={t('funds.checkoutError')} action={retryAction} />
        </Overlay>
      )}
    />
  );
}
