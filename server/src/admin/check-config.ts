import type { Config } from '../infrastructure/config';
import { createPool } from '../infrastructure/database/connection';
import { createMailer } from '../infrastructure/mail/mailer';
import { describeError } from '../infrastructure/operations/describe-error';
import { checkGateway } from '../infrastructure/push/gateway-sender';
import { checkMediaDirectory } from '../infrastructure/storage/media-storage';

/** Rejects unless the role can connect and migrate. It changes nothing. */
async function checkDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, () => {});
  const { rows } = await pool
    .query<{ errorReason: string | null }>(
      `select case
        when current_setting('server_encoding') <> 'UTF8'
          then 'encoding must be UTF8, got ' || current_setting('server_encoding')
        when not (has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create'))
          then 'role ' || current_user || ' needs CREATE on the database and on schema public'
      end as "errorReason"`,
    )
    .finally(() => pool.end());
  if (rows[0]?.errorReason) throw new Error(rows[0].errorReason);
}

/** Prints one line per dependency, and rejects at the end if any check failed. */
export async function checkConfig(
  config: Config,
  printLine: (line: string) => void,
): Promise<void> {
  const { pushGatewayUrl } = config;
  const checks: Record<string, (() => Promise<unknown>) | undefined> = {
    DATABASE_URL: () => checkDatabase(config.databaseUrl),
    SMTP_URL: () => createMailer(config).verifyConnection(),
    MEDIA_DIRECTORY: () => checkMediaDirectory(config.mediaDirectory),
    PUSH_GATEWAY_URL: pushGatewayUrl ? () => checkGateway(pushGatewayUrl) : undefined,
  };
  const failedNames = [];
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck?.();
      printLine(`${name}: ${runCheck ? 'ok' : 'not set'}`);
    } catch (error) {
      failedNames.push(name);
      printLine(`${name}: FAILED, ${describeError(error)}`);
    }
  }
  if (failedNames.length > 0) throw new Error(`checks failed for ${failedNames.join(', ')}`);
}
