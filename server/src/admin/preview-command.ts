import { InvalidArgumentError, type Command } from 'commander';

import { loadEnvironment } from '../infrastructure/config';
import { resolveTimeZone } from '../infrastructure/time-zone';

/** Without a zone, `Date.parse` would take the one of the process. */
function parseTimeOption(text: string): number {
  const timeMs = /^\d{4}-\d\d-\d\d(T.+(Z|[+-]\d\d:\d\d))?$/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(timeMs)) {
    throw new InvalidArgumentError('It must be an ISO 8601 date, or a time with a zone.');
  }
  return timeMs;
}

async function printPreview(
  location: string,
  options: { asOf?: number; timeZone?: string },
): Promise<void> {
  const { asOf = Date.now(), timeZone: zoneName = loadEnvironment().COMMUNITY_TIME_ZONE } = options;
  const timeZone = zoneName ? resolveTimeZone(zoneName) : undefined;
  if (timeZone === null) {
    throw new Error(`time zone must be an IANA name, such as Europe/Berlin, got "${zoneName}"`);
  }
  // Only this command loads the parsers into its own process.
  const { previewSource } = await import('../features/sources/preview-source');
  console.log(JSON.stringify(await previewSource(location, { asOf, timeZone }), null, 2));
}

export function addPreviewCommand(program: Command): void {
  program
    .command('preview-source')
    .description('print as JSON what an import would make of a feed or calendar; needs no settings')
    .argument('<url or file>')
    .option('--as-of <time>', 'the time of the import (default: now)', parseTimeOption)
    .option('--time-zone <zone>', "the campus's IANA zone (default: COMMUNITY_TIME_ZONE)")
    .action(printPreview);
}
