/** A durable background job. Delivery is at least once; a rejected `run` is retried with backoff. */
export interface JobDefinition<Services, Payload extends object = object> {
  name: string;
  /** Makes the job recurring: one process runs it, with an empty payload, once per interval. */
  intervalMinutes?: number;
  /** Must settle within 30 seconds, or a recurring job within its interval, else it is repeated. */
  run(services: Services, payload: Payload): Promise<void>;
}
