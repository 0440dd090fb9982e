import { DatabaseError, type Client } from 'pg';

const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns one line that names the fault and the setting to change. It never holds the password. */
export function describeDatabaseError(
  error: NodeJS.ErrnoException,
  { host, port, user }: Pick<Client, 'host' | 'port' | 'user'>,
): string {
  const address = `${host}:${port}`;
  // pg raises the SASL error itself when the server asks for a password and the URL has none.
  if (error.code === INVALID_PASSWORD || error.message.startsWith('SASL')) {
    return `PostgreSQL did not accept the password of role "${user}": set DATABASE_URL to postgres://role:password@${address}.`;
  }
  if (error.code === INVALID_AUTHORIZATION) {
    return `PostgreSQL rejected the connection (${error.message}): run "createuser --createdb ${user}" as a PostgreSQL administrator, or set DATABASE_URL to another role.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `Role "${user}" lacks a privilege (${error.message}): run 'ALTER ROLE "${user}" CREATEDB' as a PostgreSQL administrator, or set DATABASE_URL to another role.`;
  }
  if (error instanceof DatabaseError) {
    return `PostgreSQL at ${address} reported an error (${error.message}): check DATABASE_URL.`;
  }
  return `Cannot reach PostgreSQL at ${address} (${error.code ?? error.message}): start it, or set DATABASE_URL to postgres://role:password@host:port.`;
}
