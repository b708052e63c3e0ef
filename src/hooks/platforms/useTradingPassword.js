import { skipToken } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { resetTradingPassword } from '../../services/api/accounts';
import { getUserKey, queryClient } from '../../services/cache/queryClient';
import { showNotification } from '../../services/shell/feedback';
import { useAction } from '../common/useAction';
import { useUserQuery } from '../session/useSession';

/**
 * Resets the password of `accountId`. The new `password` stays in memory until `discardPassword`
 * or sign-out, so that the user sees it even after leaving the screen during the request.
 */
export function useTradingPassword(accountId) {
  const { t } = useTranslation();
  const keyParts = ['tradingPassword', accountId];
  const query = useUserQuery({ queryKey: keyParts, queryFn: skipToken, gcTime: Infinity });

  async function requestPassword() {
    const { password } = await resetTradingPassword(accountId);
    const queryKey = getUserKey(...keyParts);
    queryClient.setQueryData(queryKey, password);
    if (queryClient.getQueryCache().find({ queryKey }).getObserversCount() > 0) return;
    showNotification({
      title: t('platforms.passwordReady'),
      body: t('platforms.passwordLocation'),
      onPress: () => router.navigate('/platforms'),
    });
  }

  const { error, isPending, mutate, reset } = useAction(requestPassword);

  function discardPassword() {
    if (isPending) return;
    reset();
    queryClient.setQueryData(getUserKey(...keyParts), null);
  }

  return { password: query.data, error, isPending, resetPassword: () => mutate(), discardPassword };
}
