import pg from 'pg';

/** SQLSTATEs: connection, read-only standby, deadlock, resources, lock or statement timeout. */
const TRANSIENT_STATE_PATTERN = /^(08|25006|40|53|55P03|57)/;
const LOCK_CONFLICT_STATE_PATTERN = /^(40P01|55P03)$/;
const SOCKET_CODE_PATTERN =
  /^E(CONN(REFUSED|RESET|ABORTED)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
/** pg and pg-pool give these errors no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|^timeout (exceeded|expired)|not queryable$/;

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_STATE_PATTERN.test(error.code ?? '');
  }
  return (
    error.syscall === 'connect' ||
    SOCKET_CODE_PATTERN.test(error.code ?? '') ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

/** Tells whether `error` is a deadlock or an expired `lock_timeout`. */
export function isLockConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && LOCK_CONFLICT_STATE_PATTERN.test(error.code ?? '');
}
