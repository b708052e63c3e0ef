import { useQuery } from '@tanstack/react-query';

import { fetchLegalLinks } from '../../services/api/broker';

export function useLegalLinks() {
  return useQuery({ queryKey: ['legalLinks'], queryFn: fetchLegalLinks });
}
