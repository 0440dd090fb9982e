import type { Services } from '../services';

/** A durable background job. Delivery is at least once; a rejected `run` is retried with backoff. */
export interface JobDefinition<Payload extends object = object> {
  name: string;
  /** Cron expression of a recurring job, which runs with an empty payload. */
  schedule?: string;
  run(services: Services, payload: Payload): Promise<void>;
}
