import { addDays, subDays } from 'date-fns';

import { expect, fillPostForm, getButton, getField, goBack, openTab, test } from './support';
import { pickFile, publishDraft, writeDraft } from './support/post-form';

test('the story fills the free height and grows beyond it, under a labelled category', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Submit');
  const story = getField(page, 'Story');
  await expect(page.getByText('Category', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Add a photo')).toBeInViewport({ ratio: 1 });
  expect((await story.boundingBox()).height).toBeGreaterThan(200);

  await story.fill('A line of the story\n'.repeat(60));
  expect((await story.boundingBox()).height).toBeGreaterThan(60 * 20);
});

test('warns while the event has ended, and still publishes it', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  const warning = page.getByText(/^This event has already ended/);
  await writeDraft(page, 'Event');
  await fillPostForm(page, { start: subDays(new Date(), 3) });
  await expect(warning).toBeVisible();
  await fillPostForm(page, { end: addDays(new Date(), 1) });
  await expect(warning).toBeHidden();
  await fillPostForm(page, { end: subDays(new Date(), 2) });
  await expect(warning).toBeVisible();
  await publishDraft(page);
});

test('a photo error does not stay on the next form', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  const photoError = page.getByText("That photo couldn't be added");
  async function writeDraftWithPhotoError() {
    await writeDraft(page);
    await pickFile(page, Buffer.from('not an image'), 'image/jpeg');
    await expect(photoError).toBeVisible();
  }

  await writeDraftWithPhotoError();
  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await expect(photoError).toBeHidden();

  await writeDraftWithPhotoError();
  await publishDraft(page);
  await goBack(page);
  await openTab(page, 'Submit');
  await expect(getField(page, 'Title')).toHaveValue('');
  await expect(photoError).toBeHidden();
});
