import { useQuery } from '@tanstack/react-query';

import { fetchLegalLinks, fetchSupportContacts } from '../../services/api/broker';

export function useLegalLinks() {
  return useQuery({ queryKey: ['legalLinks'], queryFn: fetchLegalLinks });
}

export function useSupportContacts() {
  return useQuery({ queryKey: ['supportContacts'], queryFn: fetchSupportContacts });
}
