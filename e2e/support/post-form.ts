import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { fillPostForm, openTab } from './actions';
import type { Backend, Member } from './backend';
import { getButton } from './controls';
import { expectPostDetail } from './posts';

export const TITLE = 'Winter jazz night';
export const STORY = 'Three student bands, one long evening.\nEntry is free.';

export function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function writeDraft(page: Page, category: 'News' | 'Event' | 'None' = 'News') {
  await openTab(page, 'Submit');
  await fillPostForm(page, { category, title: TITLE, body: STORY });
}

export async function pickFile(page: Page, buffer: Buffer, mimeType: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}

export async function addPhoto(page: Page, buffer?: Buffer, mimeType = 'image/jpeg') {
  await pickFile(page, buffer ?? (await createImage().jpeg().toBuffer()), mimeType);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
}

export async function publishDraft(page: Page, title = TITLE) {
  await getButton(page, 'Publish').click();
  await expectPostDetail(page, title);
}

export async function listOwnPosts(backend: Backend, member: Member) {
  return (await backend.sendRequest(member, 'GET', '/me/posts')).body.items;
}
