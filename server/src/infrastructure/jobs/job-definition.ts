/** A durable background job. Delivery is at least once; a rejected `run` is retried with backoff. */
export interface JobDefinition<Services, Payload extends object = object> {
  name: string;
  /** Makes the job recurring: one process runs it, with an empty payload, once per interval. */
  intervalMinutes?: number;
  /**
   * An attempt that has not settled after this long is attributed to a crashed process, and is
   * retried. The default is 30 seconds, and 10 minutes for a recurring job.
   */
  timeoutSeconds?: number;
  /** `shutdownSignal` aborts when the process stops. A job that runs for minutes must then reject. */
  run(services: Services, payload: Payload, shutdownSignal: AbortSignal): Promise<void>;
}

export interface JobOptions {
  /** The job does not start before this time. */
  startTime?: Date;
  /**
   * No job is added while another with the same name and key waits for its first attempt. That one
   * keeps its payload and start time, and starts only after the caller's transaction has ended.
   */
  deduplicationKey?: string;
}
