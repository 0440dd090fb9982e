import { expect, type FrameLocator, type Page } from '@playwright/test';

import { renderIllustration } from '../../dev/seed/illustrations';
import type { Backend } from './backend';
import { getButton } from './controls';
import { expectPostDetail } from './posts';

interface PostFormValues {
  category?: 'News' | 'Event' | 'None';
  title?: string;
  body?: string;
  start?: Date;
  end?: Date;
  location?: string;
  image?: string;
}

/** Signs in from the Sign-in screen with the code that the server mails to `email`. */
export async function signIn(app: Page | FrameLocator, backend: Backend, email: string) {
  await app.getByRole('textbox', { name: 'University e-mail' }).fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
  const codeField = app.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(backend.mailServer.getSignInCode(email));
  await expect(codeField).toBeHidden();
}

/** Signs out from a tab. */
export async function signOut(page: Page) {
  await openProfile(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

export async function openTab(page: Page, name: 'Home' | 'News' | 'Events' | 'Extra' | 'Submit') {
  // A tab's name can go on to mention new posts.
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Opens Profile from a tab, then its row whose name starts with `rowName`, if one is given. */
export async function openProfile(page: Page, rowName?: string) {
  await page.getByRole('button', { name: /^Profile(, \d+ to review)?$/ }).click();
  if (rowName) await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
}

/** Fills the given fields of Submit or Edit. `image` names a file in dev/seed/images. */
export async function fillPostForm(
  page: Page,
  { category, title, body, start, end, location, image }: PostFormValues,
) {
  if (category) await page.getByRole('radio', { name: category, exact: true }).click();
  for (const [name, text] of Object.entries({ Title: title, Story: body, Location: location })) {
    if (text !== undefined) await page.getByRole('textbox', { name }).fill(text);
  }
  for (const [label, date] of Object.entries({ Starts: start, Ends: end })) {
    // The browser's time zone is UTC.
    if (date) await page.getByLabel(label, { exact: true }).fill(date.toISOString().slice(0, 16));
  }
  if (image) {
    const buffer = await renderIllustration(image);
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Add a photo' }).click();
    await (await fileChooser).setFiles({ name: `${image}.png`, mimeType: 'image/png', buffer });
    await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  }
}

/** Publishes from the Submit tab and waits for the new post's detail. */
export async function publishPost(page: Page, values: PostFormValues) {
  await openTab(page, 'Submit');
  await fillPostForm(page, { body: 'Everyone on campus is welcome to join us.', ...values });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expectPostDetail(page, values.title!);
}
