import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { refreshCurrentUser } from '../../store/sessionStore';

/** Reloads the user, whose role or suspension may change, on mount, foreground and reconnect. */
export function useCurrentUserRefresh(): void {
  useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: refreshCurrentUser,
    notifyOnChangeProps: [],
  });
}
