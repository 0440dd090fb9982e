import type { CampusNotice } from '@quadwire/contract';

import { getServerTimeMs, usePollStatus } from '../../store/sync/pollStore';
import { useClock } from '../common/useClock';

/** Returns the notice of the latest poll until it expires, which it also does offline. */
export function useCampusNotice(): CampusNotice | null {
  const notice = usePollStatus('notice') ?? null;
  const isCurrent = useClock(() => notice && Date.parse(notice.expiresAt) > getServerTimeMs());
  return isCurrent ? notice : null;
}
