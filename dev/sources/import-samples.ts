import { runAddSource } from '../../server/src/admin/source-commands';
import { listSourceStatuses } from '../../server/src/features/sources/list-sources';
import { removeSource } from '../../server/src/features/sources/remove-source';
import type { Services } from '../../server/src/infrastructure/services';

const SAMPLE_SOURCES = [
  { name: 'University News', path: '/sources/news.xml' },
  { name: 'Campus Calendar', path: '/sources/events.ics' },
];

/** Adds the samples again at each start, since their port can change. Their posts are kept. */
export async function importSampleSources(services: Services, toolsUrl: string): Promise<void> {
  const sources = await listSourceStatuses(services.database);
  for (const { name, path } of SAMPLE_SOURCES) {
    const source = sources.find((candidate) => candidate.url.endsWith(path));
    if (source) await removeSource(services, source.id, { shouldDeletePosts: false });
    await runAddSource(services, { name, url: toolsUrl + path });
  }
}
