import type { Page } from '@playwright/test';

import { expect, getButton, getField, openTab, signIn, signOut, test } from './support';
import { addPhoto, publishDraft, STORY, TITLE, writeDraft } from './support/post-form';

let member;

async function expectRestoredDraft(page: Page) {
  await openTab(page, 'Submit');
  await expect(page.getByRole('radio', { name: 'News' })).toBeChecked();
  await expect(getField(page, 'Story')).toHaveValue(STORY);
  await expect(page.getByRole('img', { name: 'Your photo' })).toHaveJSProperty('naturalWidth', 640);
}

async function expectEmptyForm(page: Page) {
  await openTab(page, 'Submit');
  await expect(getField(page, 'Title')).toBeEmpty();
  await expect(getButton(page, 'Add a photo')).toBeVisible();
}

function countStoredImages(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('quadwire-draft-images'));
    return getResult(database.transaction('images').objectStore('images').count());
  });
}

function readStoredDraft(page: Page) {
  const storageKey = `quadwire:user:${member.id}:draft`;
  return page.evaluate((key) => localStorage.getItem(key) ?? '', storageKey);
}

async function expectDraftErased(page: Page) {
  await expect.poll(() => countStoredImages(page)).toBe(0);
  await expect.poll(() => readStoredDraft(page)).not.toContain(TITLE);
}

test.beforeEach(async ({ backend, openApp, page }) => {
  member = await backend.createMember();
  await openApp(member);
  await writeDraft(page);
  await addPhoto(page);
  expect(await countStoredImages(page)).toBe(1);
  expect(await readStoredDraft(page)).toContain(TITLE);
});

test('a draft survives a restart and is erased once published', async ({ page }) => {
  await page.reload();
  await expectRestoredDraft(page);
  await publishDraft(page);
  await expectDraftErased(page);
  await page.reload();
  await expectEmptyForm(page);
});

test('after the session expires, only its owner gets the draft back', async ({ backend, page }) => {
  await backend.database.deleteFrom('sessions').execute();
  await getButton(page, 'Publish').click();

  await signIn(page, backend, (await backend.createMember()).email);
  await expectEmptyForm(page);
  await signOut(page);

  await signIn(page, backend, member.email);
  await expectRestoredDraft(page);
  await publishDraft(page);
});

test('a draft survives signing out', async ({ backend, page }) => {
  await signOut(page);
  await signIn(page, backend, member.email);
  await expectRestoredDraft(page);
});

test('discarding asks first, then erases text and photo', async ({ page }) => {
  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Keep writing').click();
  await expectRestoredDraft(page);

  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await expectEmptyForm(page);
  await expectDraftErased(page);
});

test('deleting the account erases text and photo', async ({ page }) => {
  await getButton(page, 'Profile').click();
  await getButton(page, 'Account and data').click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expectDraftErased(page);
});

test('"Submit a post" selects the category of its section, and leaves a draft as it is', async ({
  openApp,
}) => {
  const page = await openApp(member);
  await openTab(page, 'Submit');
  await openTab(page, 'Events');
  await getButton(page, 'Submit a post').click();
  await expect(page.getByRole('radio', { name: 'Event' })).toBeChecked();

  await getField(page, 'Title').fill(TITLE);
  await openTab(page, 'News');
  await getButton(page, 'Submit a post').click();
  await expect(getField(page, 'Title')).toHaveValue(TITLE);
  await expect(page.getByRole('radio', { name: 'Event' })).toBeChecked();
});
