import type { Locator } from '@playwright/test';

import { expect, getButton, test } from './support';
import { createPostWithReader } from './support/post-detail';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Taps the center of `button` twice, 150 ms apart by the page's clock, on any machine. */
async function tapTwice(button: Locator) {
  const page = button.page();
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(150);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('the second tap neither closes nor submits the modal that the first opened', async ({
  backend,
  openApp,
  page,
}) => {
  const { author, post } = await createPostWithReader(backend, {
    category: 'event',
    eventStart: new Date('2099-01-15T19:30Z'),
  });
  await page.clock.install();
  await openApp(author, `/p/${post.id}`);
  await tapTwice(getButton(page, 'Delete'));
  await getButton(page.getByRole('dialog', { name: 'Delete this post?' }), 'Cancel').click();

  // The sheet's "Hide post" button opens over the bar's "Hide" button.
  await openApp(await backend.createModerator(), `/p/${post.id}`);
  await tapTwice(getButton(page, 'Hide'));
  await getButton(page.getByRole('dialog', { name: /^Hide/ }), 'Close').click();
  const { body } = await backend.sendRequest(author, 'GET', `/posts/${post.id}`);
  expect(body.status).toBe('visible');
});
