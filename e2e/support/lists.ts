import { expect, type Page } from '@playwright/test';

import type { Backend, Member } from './backend';
import { getPostRow } from './posts';

/** Inserts "Story 1" to "Story <postCount>", newest first, one minute apart. */
export function createPosts(backend: Backend, author: Member, postCount: number, columns = {}) {
  return Promise.all(
    Array.from({ length: postCount }, (_, index) =>
      backend.createPost(author, {
        title: `Story ${index + 1}`,
        ageHours: 1 + index / 60,
        ...columns,
      }),
    ),
  );
}

export function getList(page: Page, listKey: string) {
  return page.getByTestId(`post-list-${listKey}`);
}

export function getLikeButton(page: Page, title: string) {
  return getPostRow(page, title).getByRole('button', { name: /^(Like|Unlike),/ });
}

export async function getRowTop(page: Page, title: string) {
  return (await getPostRow(page, title).boundingBox())!.y;
}

/** Resolves after the scroll event has been delivered. */
export function scrollList(page: Page, listKey: string, distance: number) {
  return getList(page, listKey).evaluate(async (list, top) => {
    list.scrollBy({ top });
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, distance);
}

/** Scrolls down until `text` is on screen. Returns every row that was mounted, in list order. */
export async function scrollUntilText(page: Page, listKey: string, text: string) {
  const list = getList(page, listKey);
  const rowsByOffset = new Map<number, { title: string; isLiked: boolean; hasImage: boolean }>();
  await list.getByRole('article').first().waitFor();

  await expect(async () => {
    const { rows, isTextVisible, isBottomCovered } = await list.evaluate((element, targetText) => {
      const { top, bottom } = element.getBoundingClientRect();
      const articles = [...element.querySelectorAll('article')];
      const target = [...element.querySelectorAll('div')].findLast(
        (node) => node.textContent === targetText,
      );
      const lastBottom = Math.max(...articles.map((row) => row.getBoundingClientRect().bottom));
      return {
        isTextVisible: target !== undefined && target.getBoundingClientRect().bottom <= bottom - 60,
        isBottomCovered: lastBottom > bottom - 200,
        rows: articles
          .filter((row) => row.getBoundingClientRect().top < bottom)
          .map((row) => ({
            offset: Math.round(row.getBoundingClientRect().top - top + element.scrollTop),
            title: row.querySelector('[data-testid=post-title]')!.textContent!,
            isLiked: row.querySelector('[aria-label^=Unlike]') !== null,
            hasImage: row.querySelector('[data-testid=post-image]') !== null,
          })),
      };
    }, text);
    for (const { offset, ...row } of rows) rowsByOffset.set(offset, row);
    // Scrolling past rows that have yet to render would skip them.
    if (!isTextVisible && isBottomCovered) await scrollList(page, listKey, 500);
    expect(isTextVisible).toBe(true);
  }).toPass({ intervals: [0], timeout: 60_000 });

  return [...rowsByOffset].sort(([first], [second]) => first - second).map(([, row]) => row);
}

/** Waits until the device has saved `postCount` posts of a list. Writes are batched. */
export async function waitForSavedList(page: Page, listKey: string, postCount: number) {
  await page.waitForFunction(
    ({ keySuffix, length }) =>
      Object.entries(localStorage).some(
        ([key, json]) => key.endsWith(keySuffix) && JSON.parse(json).postIds.length === length,
      ),
    { keySuffix: `list:${listKey}`, length: postCount },
  );
}

/** Lets the server handle matching requests, and holds their responses until `release`. */
export async function holdResponses(page: Page, urlPattern: RegExp) {
  let release!: () => void;
  let notifyHandled!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const handled = new Promise<void>((resolve) => (notifyHandled = resolve));
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    notifyHandled();
    await released;
    await route.fulfill({ response });
  });
  return { handled, release };
}
