import type { CommunityConfig } from '@quadwire/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { refreshCommunityConfig } from '../../store/communityConfig';

const configStaleTimeMs = 60 * 60 * 1000;

export function useCommunityConfig(): UseQueryResult<CommunityConfig> {
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: refreshCommunityConfig,
    staleTime: configStaleTimeMs,
    gcTime: Infinity,
  });
}
