import type { ReviewCounts } from '@quadwire/contract';

import { prepareStatement, type Executor } from '../../infrastructure/database/named-sql';
import { IS_AWAITING_REVIEW_SQL, IS_REPORTED_SQL } from './review-sql';

const selectReviewCounts = prepareStatement<object, ReviewCounts>(
  'select-review-counts',
  `select count(*) filter (where ${IS_REPORTED_SQL})::integer as "reportedPostCount",
    count(*) filter (where not ${IS_REPORTED_SQL})::integer as "editedHiddenPostCount"
  from posts where ${IS_AWAITING_REVIEW_SQL}`,
);

export async function getReviewCounts(executor: Executor): Promise<ReviewCounts> {
  const [counts] = await selectReviewCounts(executor, {});
  return counts!;
}
