import { fetchDocuments, submitDocument } from '../../services/api/documents';
import { fetchProfile, saveProfile } from '../../services/api/profile';
import { refetchVerification } from '../../services/cache/verificationCache';
import { useAction } from '../common/useAction';
import { useUserQuery } from '../session/useSession';

export function useProfile() {
  return useUserQuery({ queryKey: ['profile'], queryFn: fetchProfile });
}

/** The profile and the documents as one query, whose data is `{ profile, documents }`. */
export function useVerification() {
  const profile = useProfile();
  const documents = useUserQuery({ queryKey: ['documents'], queryFn: fetchDocuments });
  return {
    data: profile.data && documents.data && { profile: profile.data, documents: documents.data },
    isError: profile.isError || documents.isError,
    error: profile.error ?? documents.error,
    isFetching: profile.isFetching || documents.isFetching,
    refetch: refetchVerification,
  };
}

export function useSaveProfile() {
  return useAction(saveProfile, { onSuccess: refetchVerification });
}

export function useSubmitDocument() {
  return useAction(submitDocument, { leadsToPush: true, onSuccess: refetchVerification });
}
