import { useQuery } from '@tanstack/react-query';

import { fetchLegalLinks } from '../services/brokerApi';

export function useLegalLinks() {
  return useQuery({ queryKey: ['legalLinks'], queryFn: fetchLegalLinks });
}
