/** True for a row of `posts` in the Reported list. */
export const IS_REPORTED_SQL = `(report_count > 0 and status <> 'deleted'
  or status = 'hidden' and is_auto_hidden)`;

export const IS_AWAITING_REVIEW_SQL = `(${IS_REPORTED_SQL}
  or status = 'hidden' and is_edited_while_hidden)`;

/** The contract's `ReviewCounts`, of type json. */
export const REVIEW_COUNTS_SQL = `(select json_build_object(
    'reportedPostCount', count(*) filter (where ${IS_REPORTED_SQL}),
    'editedHiddenPostCount', count(*) filter (where not ${IS_REPORTED_SQL}))
  from posts where ${IS_AWAITING_REVIEW_SQL})`;
