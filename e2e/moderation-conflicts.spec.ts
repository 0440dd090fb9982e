import { expect, getButton, getField, goOnline, openProfile, test } from './support';
import { dropNextRequest, dropNextResponse } from './support/lost-responses';
import {
  createSpamReports,
  fileReports,
  getQueueRows,
  openModerationQueue,
  selectQueueList,
} from './support/moderation';
import { returnToApp, waitForPoll } from './support/polling';
import { chooseMenuAction, createPostWithReader, getPostDetail } from './support/post-detail';

let author, post, reader, moderator, otherModerator;

test.beforeEach(async ({ backend }) => {
  ({ author, post, reader } = await createPostWithReader(backend));
  moderator = await backend.createModerator();
  otherModerator = await backend.createModerator();
});

const listActionTypes = async (backend) =>
  (
    await backend.database.selectFrom('moderationActions').select('type').orderBy('id').execute()
  ).map(({ type }) => type);

async function openQueue({ backend, openApp }, reportCount) {
  await fileReports(backend, post.id, createSpamReports(reportCount));
  const page = await openApp(moderator);
  await openModerationQueue(page);
  await expect(getQueueRows(page)).toContainText(`${reportCount} report`);
  return page;
}

async function openMemberSheet(openApp) {
  const page = await openApp(moderator, `/p/${post.id}`);
  await chooseMenuAction(page, 'Member details');
  await expect(page.getByText(author.email)).toBeVisible();
  return page;
}

const suspendAuthor = (backend, durationDays, reason) =>
  backend.sendRequest(otherModerator, 'PUT', `/moderation/members/${author.id}/suspension`, {
    durationDays,
    reason,
  });

test('Dismiss closes no reports and publishes no text that the row did not show', async ({
  backend,
  openApp,
}) => {
  const page = await openQueue({ backend, openApp }, 1);
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, {
    title: 'She lives at 4 Mill Lane',
  });
  await fileReports(backend, post.id, createSpamReports(4));

  await getButton(page, 'Dismiss reports').click();

  await expect(page.getByText('This post has changed. Its author edited it')).toBeVisible();
  await expect(getQueueRows(page)).toHaveText(/5 reports.*4 Mill Lane/);
  expect((await backend.sendRequest(reader, 'GET', `/posts/${post.id}`)).status).toBe(404);
  expect(await listActionTypes(backend)).toEqual(['auto_hide']);
});

test("Restore from an old row does not undo another moderator's Hide", async ({
  backend,
  openApp,
}) => {
  const page = await openQueue({ backend, openApp }, 5);
  await backend.sendRequest(otherModerator, 'POST', `/moderation/posts/${post.id}/hide`, {});

  await getButton(page, 'Restore').click();

  await expect(page.getByText('A moderator has already hidden this post.')).toBeVisible();
  await expect(getQueueRows(page)).toHaveCount(0);
  expect(await listActionTypes(backend)).toEqual(['auto_hide', 'hide']);
});

test('Hide keeps its reason through a conflict, and reopens empty once it is applied', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(moderator, `/p/${post.id}`);
  const detail = getPostDetail(page);
  await getButton(detail, 'Hide').click();
  await getField(page, 'Reason').fill('No ticket resale');
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Tickets for sale' });
  await getButton(page, 'Hide post').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(detail).toContainText('Tickets for sale');

  await getButton(detail, 'Hide').click();
  await getButton(page, 'Hide post').click();
  await expect(detail).toContainText('Reason: No ticket resale');
  await getButton(detail, 'Restore').click();
  await getButton(detail, 'Hide').click();
  await expect(getField(page, 'Reason')).toHaveValue('');
});

test("a suspension does not replace another moderator's, and Suspend reopens empty", async ({
  backend,
  openApp,
}) => {
  const page = await openMemberSheet(openApp);
  await getButton(page, 'Suspend').click();
  await page.getByRole('radio', { name: '1 day' }).click();
  await getField(page, 'Reason').fill('One rude post');
  await suspendAuthor(backend, 365, 'Fraud');
  await getButton(page, 'Suspend for 1 day').click();

  await expect(page.getByText('already suspended this member').last()).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Reason: Fraud');
  expect(await listActionTypes(backend)).toEqual(['suspend']);

  await getButton(page, 'Lift suspension').click();
  await getButton(page, 'Suspend').click();
  await getButton(page, 'Suspend for 1 day').click();
  await expect(page.getByRole('dialog')).toContainText('Reason: One rude post');
  await getButton(page, 'Lift suspension').click();
  await getButton(page, 'Suspend').click();
  await expect(getField(page, 'Reason')).toHaveValue('');
});

test('a suspension that was replaced is not lifted, and a new name is not reset', async ({
  backend,
  openApp,
}) => {
  await suspendAuthor(backend, 1, 'One rude post');
  const page = await openMemberSheet(openApp);
  await suspendAuthor(backend, 365, 'Fraud');
  await getButton(page, 'Lift suspension').click();
  await expect(page.getByRole('dialog')).toContainText('Reason: Fraud');

  await getButton(page, 'Reset name').click();
  await backend.database
    .updateTable('users')
    .set({ displayName: 'Ana Lima' })
    .where('id', '=', author.id)
    .execute();
  await getButton(page.getByRole('dialog', { name: /^Reset/ }), 'Reset name').click();
  await expect(page.getByRole('dialog', { name: 'Member details' })).toContainText('Ana Lima');
  expect(await listActionTypes(backend)).toEqual(['suspend', 'suspend']);
});

test('a decision is confirmed only if the server applied it, also after a reconnection', async ({
  backend,
  openApp,
}) => {
  const page = await openQueue({ backend, openApp }, 1);
  const route = `POST /moderation/posts/${post.id}/dismiss`;
  await dropNextRequest(page, route);
  await getButton(page, 'Dismiss reports').click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  expect(await listActionTypes(backend)).toEqual([]);

  await dropNextResponse(page, route, { shouldGoOffline: true });
  await getButton(page, 'Dismiss reports').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText(/^Reports.* dismissed/)).toBeVisible();
  expect(await listActionTypes(backend)).toEqual(['dismiss']);
});

for (const clockOffsetMinutes of [-10, 10]) {
  test(`on a phone whose clock is off by ${clockOffsetMinutes} minutes, each Dismiss is confirmed separately`, async ({
    backend,
    openApp,
    page,
  }) => {
    await page.clock.setSystemTime(Date.now() + clockOffsetMinutes * 60_000);
    await openQueue({ backend, openApp }, 1);
    await waitForPoll(page);
    const route = `POST /moderation/posts/${post.id}/dismiss`;
    await dropNextResponse(page, route);
    await getButton(page, 'Dismiss reports').click();
    await expect(page.getByText(/^Reports.* dismissed/)).toBeVisible();

    await fileReports(backend, post.id, createSpamReports(2));
    await returnToApp(page);
    await expect(getQueueRows(page)).toContainText('2 reports');
    await dropNextRequest(page, route);
    await getButton(page, 'Dismiss reports').click();
    await expect(page.getByText(/^No connection/)).toBeVisible();
    expect(await listActionTypes(backend)).toEqual(['dismiss']);
  });
}

test.describe('a double tap acts on one row', () => {
  const tapIntervalsMs = [120, 300, 450];

  /** Taps the topmost of `buttons`, then whatever is at the same point after each interval. */
  async function expectOneRowPerDoubleTap(buttons, countRows) {
    for (const [index, intervalMs] of tapIntervalsMs.entries()) {
      await expect(buttons).toHaveCount(4 - index);
      await buttons.first().click({ trial: true });
      await buttons.evaluateAll(async (elements, delayMs) => {
        const [{ x, y, width, height }] = elements
          .map((element) => element.getBoundingClientRect())
          .sort((first, second) => first.y - second.y);
        const tapPoint = () =>
          document
            .elementFromPoint(x + width / 2, y + height / 2)
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
        tapPoint();
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        tapPoint();
      }, intervalMs);
    }
    await expect(buttons).toHaveCount(1);
    await buttons.click({ trial: true });
    expect(await countRows()).toBe(1);
  }

  const countItems = async (backend, member, path) =>
    (await backend.sendRequest(member, 'GET', path)).body.items.length;

  for (const [label, listLabel, listName] of [
    ['Dismiss reports', 'Reported', 'reports'],
    ['Restore', 'Hidden', 'hidden'],
  ] as const) {
    test(label, async ({ backend, openApp }) => {
      for (let index = 0; index < 4; index++) {
        const columns = listName === 'hidden' ? { status: 'hidden', hiddenAt: new Date() } : {};
        const { id } = await backend.createPost(author, columns);
        if (listName === 'reports') await fileReports(backend, id, createSpamReports(1));
      }
      const page = await openApp(moderator);
      await openModerationQueue(page);
      await selectQueueList(page, listLabel);
      await expectOneRowPerDoubleTap(getButton(page, label), () =>
        countItems(backend, moderator, `/moderation/${listName}`),
      );
    });
  }

  test('Unblock', async ({ backend, openApp }) => {
    for (let index = 0; index < 4; index++) {
      await backend.sendRequest(reader, 'PUT', `/me/blocks/${(await backend.createMember()).id}`);
    }
    const page = await openApp(reader);
    await openProfile(page, 'Blocked members');
    await expectOneRowPerDoubleTap(getButton(page, /^Unblock/), () =>
      countItems(backend, reader, '/me/blocks'),
    );
  });
});
