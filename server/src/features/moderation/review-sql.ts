/** True for a row of `posts` in the Reported list. */
export const IS_REPORTED_SQL = `(report_count > 0 and status <> 'deleted'
  or status = 'hidden' and is_auto_hidden)`;

export const IS_AWAITING_REVIEW_SQL = `(${IS_REPORTED_SQL}
  or status = 'hidden' and is_edited_while_hidden)`;
