import { buildPostLink } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import type { MailMessage } from '../../infrastructure/mail/mailer';
import type { PostRow } from '../posts/lock-post';

const MAX_LISTED_POST_COUNT = 50;

type WaitingPost = Pick<PostRow, 'id' | 'title' | 'reportCount' | 'isAutoHidden'>;

function describeState({ reportCount, isAutoHidden }: WaitingPost): string {
  if (isAutoHidden) return 'was hidden automatically after reports, until a moderator reviews it';
  if (reportCount === 0) return 'was edited while hidden';
  return `has ${reportCount} ${reportCount === 1 ? 'report' : 'reports'}`;
}

export function buildReviewMail(
  { communityName, publicUrl }: Config,
  posts: WaitingPost[],
): Omit<MailMessage, 'to'> {
  const unlistedCount = posts.length - MAX_LISTED_POST_COUNT;
  return {
    subject:
      posts.length === 1
        ? `A post needs review: ${posts[0]!.title}`
        : `${posts.length} posts need review`,
    text: [
      ...posts
        .slice(0, MAX_LISTED_POST_COUNT)
        .map(
          (post) => `"${post.title}" ${describeState(post)}.\n${buildPostLink(publicUrl, post.id)}`,
        ),
      ...(unlistedCount > 0 ? [`The queue holds ${unlistedCount} more.`] : []),
      'You can read the reports in Quadwire under Profile, Moderation queue.',
      `You get this e-mail because you moderate Quadwire for ${communityName}.`,
    ].join('\n\n'),
  };
}
