/**
 * True if the row's `transaction_id` had not committed in `$snapshot`. The upper limit excludes
 * nothing, but makes the planner expect a short index range.
 */
export const IS_AFTER_SNAPSHOT_SQL = `(
  transaction_id between (select pg_snapshot_xmin($snapshot::pg_snapshot))
    and (select pg_snapshot_xmax(pg_current_snapshot()))
  and not pg_visible_in_snapshot(transaction_id, (select $snapshot)))`;
