import { expect, type Page } from '@playwright/test';

/** `listKey` is home, news, event, extra, upcoming, ongoing, past, mine, bookmarks or search. */
export function getPostRows(page: Page, listKey: string) {
  return page.getByTestId(`post-list-${listKey}`).getByRole('article');
}

/** Returns the row titled `title` on the current screen. */
export function getPostRow(page: Page, title: string) {
  return page.getByRole('article').filter({ has: page.getByText(title, { exact: true }) });
}

/** Sorts by position, because the DOM order of recycled rows is not their visual order. */
function listTitles(page: Page, listKey: string) {
  return getPostRows(page, listKey)
    .getByTestId('post-title')
    .evaluateAll((titles) =>
      titles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((title) => title.textContent),
    );
}

/** Expects the mounted rows of a list to have `expectedTitles`, from top to bottom. */
export async function expectPostTitles(page: Page, listKey: string, expectedTitles: string[]) {
  await expect.poll(() => listTitles(page, listKey)).toEqual(expectedTitles);
}

export async function expectPostDetail(page: Page, title: string) {
  await expect(page.getByTestId('post-detail').getByRole('heading', { name: title })).toBeVisible();
}

export async function openPost(page: Page, title: string) {
  await getPostRow(page, title).getByTestId('post-title').click();
  await expectPostDetail(page, title);
}
