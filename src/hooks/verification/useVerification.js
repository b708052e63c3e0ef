import { useMutation } from '@tanstack/react-query';

import { fetchDocuments, submitDocument } from '../services/documentsApi';
import { fetchProfile, saveProfile } from '../services/profileApi';
import { refetchUserResources, useUserQuery } from './useSession';

export const refetchVerification = () => refetchUserResources('profile', 'documents');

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
  return useMutation({ mutationFn: saveProfile, onSuccess: refetchVerification });
}

export function useSubmitDocument() {
  return useMutation({ mutationFn: submitDocument, onSuccess: refetchVerification });
}
