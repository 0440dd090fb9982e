import { Gauge } from 'prom-client';

import type { Services } from '../../infrastructure/services';
import { listSourceStatuses } from './list-sources';

/** Reads the database, so every process reports the same values, whichever ran the check. */
export function createSourceMetric({ database }: Services): Gauge {
  return new Gauge({
    name: 'quadwire_source_failing',
    help: "1 if a source's latest check failed, else 0.",
    labelNames: ['source_id'],
    registers: [],
    async collect(): Promise<void> {
      // During a database outage the other metrics matter most, so this one keeps its values.
      const statuses = await listSourceStatuses(database).catch(() => undefined);
      if (!statuses) return;
      this.reset();
      for (const { id, isFailing } of statuses) this.set({ source_id: id }, Number(isFailing));
    },
  });
}
