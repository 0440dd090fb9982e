import { Option, type Command } from 'commander';

import type { Services } from '../infrastructure/services';
import { runAddSource, runListSources, runRemoveSource, runSyncSources } from './source-commands';

type CommandRunner = (command: (services: Services) => Promise<string>) => Promise<void>;

export function addSourceCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('add-source')
    .description('check a news feed or calendar, store it as a source and import it')
    .argument('<url>', 'an RSS, Atom, JSON Feed or iCalendar address')
    .requiredOption('--name <name>', "the author's name on its posts")
    .addOption(
      new Option('--category <category>', "of a feed's posts (default: news)").choices([
        'news',
        'extra',
      ]),
    )
    .action((url: string, options) =>
      runCommand((services) => runAddSource(services, { url, ...options })),
    );
  program
    .command('list-sources')
    .description("print each source's last success, last error and counts")
    .action(() => runCommand(runListSources));
  program
    .command('remove-source')
    .description('stop importing a source')
    .argument('<id>', 'the number that list-sources prints')
    .option('--delete-posts', 'also delete its posts, irreversibly')
    .action((id: string, { deletePosts = false }) =>
      runCommand((services) => runRemoveSource(services, id, deletePosts)),
    );
  program
    .command('sync-sources')
    .description('import every source now')
    .action(() => runCommand((services) => runSyncSources(services, console.log)));
}
