import { useCurrentUser } from '../../store/sessionStore';
import { useRefetchOnScreenFocus } from '../common/useRefetchOnScreenFocus';
import { useModerationSummary } from './useModerationSummary';

/** Returns the number of posts that await a moderator; 0 until loaded and for other members. */
export function useModerationCount(): number {
  const { isModerator } = useCurrentUser();
  const query = useModerationSummary();
  useRefetchOnScreenFocus(query);
  return isModerator && query.data
    ? query.data.reportedPostCount + query.data.editedHiddenPostCount
    : 0;
}
