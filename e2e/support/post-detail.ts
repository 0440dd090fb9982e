import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Backend } from './backend';
import { getButton } from './controls';
import { openPost } from './posts';

export const getPostDetail = (page: Page) => page.getByTestId('post-detail');

/** Opens a post from the list on screen and returns its detail screen. */
export async function openPostDetail(page: Page, title: string) {
  await openPost(page, title);
  return getPostDetail(page);
}

export async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog', { name: 'More actions' }), name).click();
}

/** Creates a post, its author, and a member who has nothing to do with it. */
export async function createPostWithReader(backend: Backend, columns = {}) {
  const author = await backend.createMember({
    displayName: 'Jazz Society',
    faculty: 'Faculty of Music',
    email: 'jazz@example.edu',
  });
  const post = await backend.createPost(author, { title: 'Winter jazz night', ...columns });
  return { author, post, reader: await backend.createMember() };
}

/** Returns the unfolded lines of the iCalendar file that "Add to calendar" downloads. */
export async function downloadCalendarLines(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const content = await readFile(await (await downloadPromise).path(), 'utf8');
  return content.replaceAll('\r\n ', '').split('\r\n');
}
