import { Command } from 'commander';

import { describeError } from '../infrastructure/operations/describe-error';
import { addPreviewCommand } from './preview-command';

// The other commands load the whole server, which takes longer than a preview.
const program =
  process.argv[2] === 'preview-source'
    ? new Command('npm run admin --')
    : (await import('./program')).program;
addPreviewCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
