import type { Page } from '@playwright/test';

import {
  expect,
  expectPostDetail,
  getButton,
  goBack,
  openTab,
  signIn,
  signOut,
  test,
} from './support';
import { openAgenda } from './support/agenda';
import { STORY, TITLE } from './support/post-form';

const getToggle = (page: Page) => page.getByRole('switch', { name: 'New event notifications' });

const listPushTokens = ({ database }) =>
  database.selectFrom('pushTokens').select(['userId', 'token']).execute();

async function acceptPrompt(page: Page) {
  await openTab(page, 'Events');
  await openAgenda(page);
  await getButton(page, 'Turn on').click();
  await expect(page.getByText("You'll be notified about new events.")).toBeVisible();
  await expect(getButton(page, 'Turn on')).toBeHidden();
  await goBack(page);
}

test('the Agenda prompt turns notifications on, and a tap opens the event', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await acceptPrompt(page);

  const event = { title: TITLE, body: STORY, category: 'event', eventStart: '2099-01-15T19:30Z' };
  await backend.sendRequest(await backend.createMember(), 'POST', '/posts', event);
  await page.getByRole('button', { name: `New event: ${TITLE}` }).click();
  await expectPostDetail(page, TITLE);
});

test('a dismissed prompt stays dismissed after a restart', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Events');
  await openAgenda(page);
  await getButton(page, 'Not now').click();

  await Promise.all([page.waitForResponse('**/config'), page.reload()]);
  await openTab(page, 'Events');
  await openAgenda(page);
  await expect(getButton(page, 'Turn on')).toBeHidden();
});

test('a revoked permission shows the toggle off until it is granted again', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  const returnFromSettings = (permission) =>
    page.evaluate(async (newPermission) => {
      await globalThis.fakePush.setPermission(newPermission);
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, permission);
  await getButton(page, 'Profile').click();
  await getToggle(page).click();
  await expect(getToggle(page)).toBeChecked();

  await returnFromSettings('denied');
  await expect(getToggle(page)).not.toBeChecked();
  await expect(getToggle(page)).toContainText('Notifications are turned off for Quadwire');
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await returnFromSettings('granted');
  await expect(getToggle(page)).toBeChecked();
});

test('the token ends with the session and passes to the next member', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createMember());
  await acceptPrompt(page);
  const [{ token }] = await listPushTokens(backend);

  await signOut(page);
  await expect.poll(() => listPushTokens(backend)).toEqual([]);
  const nextMember = await backend.createMember();
  await signIn(page, backend, nextMember.email);

  await expect.poll(() => listPushTokens(backend)).toEqual([{ userId: nextMember.id, token }]);
  await getButton(page, 'Profile').click();
  await expect(getToggle(page)).not.toBeChecked();
});
