import { IDEMPOTENCY_KEY_RETENTION_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';

export const idempotencyKeyExpiryJob: Job = {
  name: 'delete-expired-idempotency-keys',
  intervalMinutes: 60,
  async run({ database }): Promise<void> {
    await sql`delete from idempotency_keys
      where created_at < now() - make_interval(days => ${IDEMPOTENCY_KEY_RETENTION_DAYS})`.execute(
      database,
    );
  },
};

export const publishingJobs: Job[] = [idempotencyKeyExpiryJob];
