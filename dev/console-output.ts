import type { ReceivedMail } from './received-mail';
import { TEST_LOGINS } from './test-logins';

/** Prints the defined addresses under their labels, then the test logins. */
export function printSummary(addresses: Record<string, string | undefined>): void {
  const rows = Object.entries({ ...addresses, Logins: Object.values(TEST_LOGINS).join(', ') })
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label.padEnd(8)}${value}`);
  console.log(`
Quadwire is ready.

${rows.join('\n')}

Sign-in codes are printed here and shown beside the app. Ctrl-C stops everything.
`);
}

export function printMail({ recipients, subject, signInCode, backupCode }: ReceivedMail): void {
  const recipientList = recipients.join(', ');
  console.log(
    signInCode
      ? `Sign-in code for ${recipientList}: ${signInCode} (backup code ${backupCode})`
      : `Mail to ${recipientList}: ${subject}`,
  );
}
