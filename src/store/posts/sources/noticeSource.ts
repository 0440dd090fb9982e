import { usePollStore } from '../../sync/pollStore';
import { defineListSource } from '../listSource';
import { compareNewestFirst } from '../postOrders';

/** Holds the campus notice's post, so that it opens offline even if no feed has loaded it. */
export const noticeSource = defineListSource('notice', () => ({
  path: '/notice/posts',
  includesPost: (post) => post.id === usePollStore.getState().status.notice?.postId,
  order: compareNewestFirst,
}))();
