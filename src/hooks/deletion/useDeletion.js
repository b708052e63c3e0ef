import { deleteUserData, fetchDeletionPreview } from '../../services/api/deletion';
import { refetchUserResources } from '../../services/cache/queryClient';
import { completeDeletion } from '../../services/session/deletion';
import { useAction } from '../common/useAction';
import { useRefetchOnFocus } from '../common/useSocket';
import { useUserQuery } from '../session/useSession';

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

export function useDeleteUserData() {
  return useAction(deleteUserData, {
    onSuccess: completeDeletion,
    onError: refetchAccounts,
  });
}
