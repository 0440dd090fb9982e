import { MAX_ATTENDANCE_ACTIONS_PER_MINUTE, type AttendanceState } from '@quadwire/contract';

import type { Server } from '../../infrastructure/http/server';
import { idParamsSchema } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { createMarkSetter } from '../posts/counted-marks';
import { getPostAccess } from '../posts/post-sql';

const setAttendance = createMarkSetter({
  table: 'attendances',
  countColumn: 'attendee_count',
  rateLimit: {
    name: 'attendance',
    maxCount: MAX_ATTENDANCE_ACTIONS_PER_MINUTE,
    windowSeconds: 60,
    message: `You can change whether you're going ${MAX_ATTENDANCE_ACTIONS_PER_MINUTE} times a minute.`,
  },
  rejectionSql: `case
    when event_start is null then 'not_an_event'
    when cancelled_at is not null then 'event_cancelled'
    when event_effective_end < now() then 'event_past' end`,
});

const ATTENDANCE_ROUTES = [
  { method: 'PUT', summary: 'Mark the caller as going to an event', isAttending: true },
  { method: 'DELETE', summary: 'Mark the caller as not going to an event', isAttending: false },
] as const;

export function registerAttendanceRoutes(server: Server, { pool }: Services): void {
  for (const { method, summary, isAttending } of ATTENDANCE_ROUTES) {
    server.route({
      method,
      url: '/posts/:id/attendance',
      schema: { summary, params: idParamsSchema },
      config: { success: [200, 'AttendanceState'] },
      handler: async ({ params, viewer }): Promise<AttendanceState> => ({
        attendeeCount: await setAttendance(pool, getPostAccess(viewer, params.id), isAttending),
        isAttending,
      }),
    });
  }
}
