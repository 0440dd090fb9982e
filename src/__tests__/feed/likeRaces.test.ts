import fc from 'fast-check';

import { refreshPost } from '../../store/posts';
import { refreshList } from '../../store/posts/listLoading';
import { usePostStore } from '../../store/posts/postState';
import { applyPendingLike, likeToggle } from '../../store/posts/postToggles';
import { feedSources } from '../../store/posts/sources/feedSources';
import { stubApi } from '../support/apiStub';
import { createFeedServer, createPost } from './feedSupport';

const postId = 'post-1';
const otherLikeCount = 7;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function getDisplayedLike() {
  const pendingValue = likeToggle.usePendingValues.getState()[postId];
  return applyPendingLike(usePostStore.getState().posts[postId], pendingValue);
}

/** Each request takes two steps, which the test orders: the server handles it, then it returns. */
function createSteppedServer() {
  const post = createPost(1, { likeCount: otherLikeCount });
  const server = createFeedServer([{ ...post }]);
  const steps: (() => void)[] = [];
  const counters = { likesInFlight: 0, maxLikesInFlight: 0 };
  usePostStore.setState({ posts: { [postId]: post }, lists: {} });

  const api = stubApi();
  for (const [route, handleRequest] of Object.entries(server.routes)) {
    const likeRequestCount = Number(route.endsWith('/like'));
    api.setRoute(route, async (request) => {
      counters.likesInFlight += likeRequestCount;
      counters.maxLikesInFlight = Math.max(counters.maxLikesInFlight, counters.likesInFlight);
      await new Promise<void>((resolve) => steps.push(resolve));
      const response = handleRequest(request);
      await new Promise<void>((resolve) => steps.push(resolve));
      counters.likesInFlight -= likeRequestCount;
      return response;
    });
  }

  async function runStep(index: number) {
    await flushPromises();
    steps.splice(index % steps.length, 1)[0]?.();
    await flushPromises();
  }
  async function runRemainingSteps() {
    do await runStep(0);
    while (steps.length > 0);
  }
  return { api, server, counters, runStep, runRemainingSteps };
}

test('shows the last tap, counted once, in every interleaving of taps and reads', async () => {
  const readOperations = {
    home: () => refreshList(feedSources.home),
    news: () => refreshList(feedSources.news),
    detail: () => refreshPost(postId),
  };
  const operation = fc.oneof(fc.constantFrom('tap', 'tap', 'home', 'news', 'detail'), {
    arbitrary: fc.nat(5),
    weight: 2,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 30, size: 'max' }), async (operations) => {
      const { server, counters, runStep, runRemainingSteps } = createSteppedServer();
      let expectedLike = { isLiked: false, likeCount: otherLikeCount };
      const displayedLikes = [];
      const expectedLikes = [];

      for (const name of operations) {
        if (name === 'tap') {
          const isLiked = !expectedLike.isLiked;
          expectedLike = { isLiked, likeCount: otherLikeCount + Number(isLiked) };
          likeToggle.toggleValue(postId);
        } else if (typeof name === 'number') await runStep(name);
        else void readOperations[name]();
        displayedLikes.push(getDisplayedLike());
        expectedLikes.push(expectedLike);
      }
      await runRemainingSteps();

      expect(displayedLikes).toEqual(expectedLikes);
      expect(getDisplayedLike()).toEqual(expectedLike);
      expect(server.posts[0]).toMatchObject(expectedLike);
      expect(counters.maxLikesInFlight).toBeLessThanOrEqual(1);
    }),
    { seed: 20270107, numRuns: 200 },
  );
});

test.each([
  [8, false],
  [9, true],
])('%i quick taps send the first value, and the last if it differs', async (tapCount, isLiked) => {
  const { api, server, runRemainingSteps } = createSteppedServer();
  for (let index = 0; index < tapCount; index += 1) likeToggle.toggleValue(postId);
  await runRemainingSteps();

  expect(server.posts[0]).toMatchObject({ isLiked, likeCount: otherLikeCount + Number(isLiked) });
  expect(api.getRequests('PUT /posts/:id/like')).toHaveLength(1);
  expect(api.getRequests('DELETE /posts/:id/like')).toHaveLength(isLiked ? 0 : 1);
});

test('undoes a like that was committed but timed out, if the member has unliked since', async () => {
  const { api, server, runRemainingSteps } = createSteppedServer();
  api.setRoute('PUT /posts/:id/like', (request) => {
    server.routes['PUT /posts/:id/like'](request);
    return 'timeout';
  });
  likeToggle.toggleValue(postId);
  likeToggle.toggleValue(postId);
  await runRemainingSteps();

  expect(server.posts[0]).toMatchObject({ isLiked: false, likeCount: otherLikeCount });
  expect(getDisplayedLike()).toEqual({ isLiked: false, likeCount: otherLikeCount });
});
