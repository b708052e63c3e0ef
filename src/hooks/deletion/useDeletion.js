import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { i18n } from '../i18n';
import { deleteUserData, fetchDeletionPreview } from '../services/deletionApi';
import { showError, showSuccess } from '../services/feedback';
import { services } from '../services/providedServices';
import { clearSession } from '../services/session';
import { refetchUserResources, useUserQuery } from './useSession';
import { useRefetchOnFocus } from './useSocket';

const refetchAccounts = () => refetchUserResources('accounts');

/** Keyed under `accounts`, because most blockers end with a change of an account. */
export function useDeletionPreview() {
  useRefetchOnFocus(refetchAccounts);
  return useUserQuery({
    queryKey: ['accounts', 'deletionPreview'],
    queryFn: fetchDeletionPreview,
    staleTime: 0,
  });
}

async function clearPhone() {
  await clearSession();
  await services.googleSignIn.signOut();
}

function completeDeletion() {
  clearPhone().catch(showError);
  router.dismissTo('/');
  showSuccess(i18n.t('deletion.done'));
}

export function useDeleteUserData() {
  return useMutation({
    mutationFn: deleteUserData,
    onSuccess: completeDeletion,
    onError: refetchAccounts,
  });
}
