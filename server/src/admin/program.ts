import { normalizeEmail } from '@quadwire/contract';
import { Command, type OptionValues } from 'commander';

import { createServices } from '../create-services';
import type { UserRow } from '../features/users/user-json';
import { loadConfig } from '../infrastructure/config';
import type { Services } from '../infrastructure/services';
import { checkConfig } from './check-config';
import {
  deletePostAsOperator,
  deleteUser,
  exportUser,
  getUserByEmail,
  resetAuthLimits,
  revokeSessions,
  setModeratorRole,
} from './commands';
import { addSourceCommands } from './source-program';
import { describeStats } from './stats';
import { unverifyUser, verifyUser } from './verification-commands';
import { verifyData } from './verify-data';

/** Commands scan whole tables, which no request does. */
const STATEMENT_TIMEOUT_MS = 600_000;

export const program = new Command('npm run admin --')
  .description('Operator commands for Quadwire. Settings come from the environment and .env.')
  .showHelpAfterError();

/** Prints the text that `command` returns. */
async function runCommand(command: (services: Services) => Promise<string>): Promise<void> {
  const config = { ...loadConfig(), logLevel: 'silent', statementTimeoutMs: STATEMENT_TIMEOUT_MS };
  const services = await createServices(config, null);
  console.log(await command(services).finally(() => services.pool.end()));
}

function addUserCommand(
  name: string,
  description: string,
  command: (services: Services, user: UserRow, options: OptionValues) => Promise<string>,
): Command {
  return program
    .command(name)
    .description(description)
    .argument('<email>', "the member's e-mail address", normalizeEmail)
    .action((email: string, options: OptionValues) =>
      runCommand(async (services) =>
        command(services, await getUserByEmail(services, email), options),
      ),
    );
}

program
  .command('check-config')
  .description('check the variables, database, SMTP server, media directory and push gateway')
  .action(() => checkConfig(loadConfig(), console.log));
addUserCommand('grant-moderator', 'make a member a moderator', (services, user) =>
  setModeratorRole(services, user, true),
);
addUserCommand('revoke-moderator', "remove a member's moderator role", (services, user) =>
  setModeratorRole(services, user, false),
);
addUserCommand('verify-user', 'give an office or a society the verified mark', verifyUser);
addUserCommand('unverify-user', "remove a member's verified mark", unverifyUser);
addUserCommand('revoke-sessions', 'sign a member out on every phone', revokeSessions);
program
  .command('reset-auth-limits')
  .description('clear the sign-in limits of one address, or with --all every sign-in limit')
  .argument('[email]', 'an e-mail address, which needs no account', normalizeEmail)
  .option('--all', 'clear the limits of every address and network, and the totals')
  .action((email: string | undefined, { all = false }, command: Command) => {
    if (Boolean(email) === all) command.error('error: give either an e-mail address or --all');
    return runCommand((services) => resetAuthLimits(services, email));
  });
addUserCommand('export-user', "print a member's data as JSON", exportUser).option(
  '--output <file>',
  'write a ZIP with the JSON and every image instead',
);
addUserCommand('delete-user', 'delete a member and their content, irreversibly', deleteUser);
program
  .command('delete-post')
  .description('delete a post and its image, irreversibly')
  .argument('<id>', "the post's id: the last part of its shared link")
  .action((id: string) => runCommand((services) => deletePostAsOperator(services, id)));
program
  .command('verify-data')
  .description('compare the counts with their rows, and the images with their files')
  .action(() => runCommand(verifyData));
program
  .command('stats')
  .description('count members, weekly active members, posts, likes and open reports')
  .action(() => runCommand(describeStats));
addSourceCommands(program, runCommand);
