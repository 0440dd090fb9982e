import type { AuthorProfile } from '@quadwire/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../api/queryKeys';
import { fetchAuthorProfile } from '../../api/services/members.service';
import { usePollStore } from '../../store/sync/pollStore';

/** Reloads after each poll while the screen has the focus, so that it agrees with the posts. */
export function useAuthorProfile(memberId: string): UseQueryResult<AuthorProfile> {
  const query = useQuery({
    queryKey: queryKeys.author(memberId),
    queryFn: () => fetchAuthorProfile(memberId),
  });
  const { refetch } = query;
  const isFocused = useIsFocused();
  const pollTime = usePollStore(({ asOf }) => asOf);
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, pollTime, refetch]);
  return query;
}
