import { refetchUserResources } from './queryClient';

export const refetchVerification = () => refetchUserResources('profile', 'documents');
