import type { AttendanceState } from '@quadwire/contract';

import { apiClient } from '../client';

export async function sendAttendance(
  postId: string,
  isAttending: boolean,
): Promise<AttendanceState> {
  const method = isAttending ? 'PUT' : 'DELETE';
  return (await apiClient<AttendanceState>(`/posts/${postId}/attendance`, { method })).data;
}
