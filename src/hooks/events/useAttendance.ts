import type { AttendanceState, Post } from '@quadwire/contract';

import { attendanceToggle } from '../../store/posts/postToggles';
import { useDisabledReason, type ToggleControl } from '../feed/usePostToggles';

/** The confirmed attendance, with a change that is in flight counted once. */
export function useAttendance(post: Post): AttendanceState & ToggleControl {
  const isAttending =
    attendanceToggle.usePendingValues((values) => values[post.id]) ?? post.isAttending;
  return {
    isAttending,
    attendeeCount: post.attendeeCount - Number(post.isAttending) + Number(isAttending),
    disabledReason: useDisabledReason(post),
    toggleValue: () => attendanceToggle.toggleValue(post.id),
  };
}
