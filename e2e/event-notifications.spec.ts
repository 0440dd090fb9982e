import type { Page } from '@playwright/test';
import { addDays, addHours, addMinutes } from 'date-fns';

import { scheduleRemindersJob } from '../server/src/features/events/reminders';
import {
  expect,
  expectPostDetail,
  fillPostForm,
  getButton,
  getField,
  goBack,
  goOffline,
  goOnline,
  openTab,
  test,
} from './support';
import { expectAccessiblePage } from './support/accessibility';
import { createEvent, getAgendaEvent, getDayButton, openAgenda } from './support/agenda';
import type { Backend } from './support/backend';
import { delayNextRequest, dropNextResponse } from './support/lost-responses';
import { returnToApp, waitForPoll } from './support/polling';
import { chooseMenuAction, getPostDetail } from './support/post-detail';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const TITLE = 'Winter jazz night';
const WEEK_MINUTES = 7 * 24 * 60;

const getActivityRows = (page: Page) => page.getByTestId('activity-row');
const getPushBanner = (page: Page, text: string) =>
  page.getByRole('alert').getByRole('button', { name: text });

async function pollAfterDispatch(page: Page, backend: Backend) {
  const pendingRows = backend.database
    .selectFrom('notifications')
    .where('dispatchedAt', 'is', null);
  await expect.poll(() => pendingRows.selectAll().execute()).toEqual([]);
  await returnToApp(page);
}

/** 19:30 UTC on the first Saturday after tomorrow. */
function getSaturdayEvening() {
  const date = addDays(Date.now(), 2);
  date.setUTCDate(date.getUTCDate() + 6 - date.getUTCDay());
  date.setUTCHours(19, 30, 0, 0);
  return date;
}

async function createAttendedEvent(backend: Backend, delayMinutes = WEEK_MINUTES) {
  const author = await backend.createMember({ displayName: 'Jazz Society' });
  const attendee = await backend.createMember();
  async function addEvent(title: string, startMinutes = WEEK_MINUTES) {
    const start = addMinutes(Date.now(), startMinutes);
    const post = await createEvent(backend, author, title, start, null, {
      eventLocation: 'Union Hall',
    });
    await backend.sendRequest(attendee, 'PUT', `/posts/${post.id}/attendance`);
    return post;
  }
  return { author, attendee, post: await addEvent(TITLE, delayMinutes), addEvent };
}

test('a member who is going learns once of a move and a cancellation, by push and in Activity', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const secretary = await backend.createMember({ displayName: 'Jazz Society' });
  const start = getSaturdayEvening();
  const post = await createEvent(backend, secretary, TITLE, start, addHours(start, 3), {
    eventLocation: 'Union Hall',
    image: 'record',
  });

  const page = await openApp(await backend.createMember());
  const detail = getPostDetail(page);
  await openTab(page, 'Events');
  await openAgenda(page);
  await getDayButton(page, `Sat ${start.getUTCDate()} `).click();
  await getAgendaEvent(page, TITLE).click();
  await getButton(detail, "I'm going").click();
  await expectAccessiblePage(page.getByRole('dialog', { name: 'Want a reminder?' }));
  await getButton(page, 'Turn on notifications').click();
  await expect(detail.getByText(/We'll remind you/)).toBeVisible();

  const secretaryPage = await openAppOnNewDevice(secretary);
  await secretaryPage.goto(`/p/${post.id}`);
  await getButton(secretaryPage, 'Edit').click();
  await fillPostForm(secretaryPage, { start: addHours(start, 1), location: 'Great Hall' });
  await getButton(secretaryPage, 'Save').click();
  await getPushBanner(page, 'New place: Great Hall (was Union Hall)').click();
  await expect(detail.getByText('Great Hall · was Union Hall')).toBeVisible();
  await expect(detail.getByText(/20:30 – 22:30 · was Sat .*19:30 – 22:30/)).toBeVisible();
  await goBack(page);

  await getButton(secretaryPage, 'Delete').click();
  await expectAccessiblePage(secretaryPage.getByText('Someone is going to this event'));
  await getButton(secretaryPage, 'Cancel event instead').click();
  await getField(secretaryPage, 'Note').fill('The pianist is ill, sorry.');
  await expectAccessiblePage(getButton(secretaryPage, 'Cancel event'));
  await getButton(secretaryPage, 'Cancel event').click();
  await getPushBanner(page, 'Cancelled: “The pianist is ill, sorry.”').click();
  await expectPostDetail(page, TITLE);
  await expect(detail.getByText(/is cancelled: “The pianist is ill, sorry.”/)).toBeVisible();
  await expect(detail.getByRole('button', { name: /going|calendar|undo/i })).toHaveCount(0);
  await goBack(page);

  await pollAfterDispatch(page, backend);
  await expect(getButton(page, 'Activity, 2 unread').getByTestId('new-dot')).toBeVisible();
  await getButton(page, 'Activity, 2 unread').click();
  await expect(getActivityRows(page)).toHaveText([
    /^Cancelled.*The pianist is ill/,
    /^New time and place: .*20:30.*Great Hall.*was .*19:30.*Union Hall/,
  ]);
  await getActivityRows(page).last().click();
  await expectPostDetail(page, TITLE);
  await goBack(page);
  await goBack(page);
  await expect(getButton(page, 'Activity')).toBeVisible();
  expect(backend.pushSender.batches.map(({ data, tokens }) => [data.kind, tokens.length])).toEqual([
    ['event_changed', 1],
    ['event_cancelled', 1],
  ]);
});

test('without push, Activity holds a reminder and takes what arrives while it is open', async ({
  backend,
  openApp,
}) => {
  const { author, attendee, addEvent } = await createAttendedEvent(backend, 60);
  const page = await openApp(attendee);
  await getButton(page, 'Activity').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  for (const [title, method, body] of [
    ['Blitz chess', 'DELETE'],
    ['Plant swap', 'PATCH', { category: 'news' }],
    ['Who owns the Moon?', 'PATCH', { eventLocation: 'Great Hall' }],
  ]) {
    const { id } = await addEvent(title);
    await backend.sendRequest(author, method, `/posts/${id}`, body);
  }
  await scheduleRemindersJob.run(backend.services, {});
  await pollAfterDispatch(page, backend);
  await expect(getActivityRows(page)).toHaveText([
    /^Starts in an hour.*Winter jazz night · .* · Union Hall/,
    /^New place: Great Hall.*Who owns the Moon\? · was Union Hall/,
    /^No longer an event.*Plant swap/,
    /^Event removed.*Blitz chess/,
  ]);
  await expectAccessiblePage(getActivityRows(page));
  await expect(getActivityRows(page).getByTestId('new-dot')).toHaveCount(4);

  await goBack(page);
  await getButton(page, 'Activity').click();
  await expect(getActivityRows(page)).toHaveCount(4);
  await expect(getActivityRows(page).getByTestId('new-dot')).toHaveCount(0);
  expect(backend.pushSender.batches).toEqual([]);
});

test('Activity reads offline before it was ever opened, and drops a hidden post', async ({
  backend,
  openApp,
}) => {
  const { author, attendee, post, addEvent } = await createAttendedEvent(backend);
  const page = await openApp(attendee);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await backend.sendRequest(author, 'PATCH', `/posts/${post.id}`, { eventLocation: 'Great Hall' });
  const { id: cancelledId } = await addEvent('Blitz chess');
  await backend.sendRequest(author, 'PUT', `/posts/${cancelledId}/cancellation`, {});
  await pollAfterDispatch(page, backend);
  await expect.poll(readStorage).toMatch(/event_cancelled.*event_changed/);

  await goOffline(page);
  await page.reload();
  await getButton(page, 'Activity, 2 unread').click();
  await expect(getActivityRows(page)).toHaveText([/^Cancelled.*Blitz chess/, /^New place/]);
  await expect(getActivityRows(page).getByTestId('new-dot')).toHaveCount(2);

  await Promise.all([page.waitForResponse('**/me/notifications/read'), goOnline(page)]);
  await returnToApp(page);
  const moderator = await backend.createModerator();
  await backend.sendRequest(moderator, 'POST', `/moderation/posts/${post.id}/hide`, {});
  await returnToApp(page);
  await expect(getActivityRows(page)).toHaveText([/^Cancelled.*Blitz chess/]);
  await expect.poll(readStorage).not.toContain(TITLE);
});

test('notifications are offered once, and no reminder is promised without them', async ({
  backend,
  openApp,
}) => {
  const { post } = await createAttendedEvent(backend);
  const page = await openApp(await backend.createMember(), `/p/${post.id}`);
  await getButton(page, "I'm going").click();
  await getButton(page, 'Not now').click();
  await expect(getPostDetail(page).getByText(/^2 going/)).not.toContainText('remind');

  await page.reload();
  await getButton(page, 'Going').click();
  await getButton(page, "I'm going").click();
  await expect(getButton(page, 'Going')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('with the permission denied, the offer leads to the settings', async ({
  backend,
  openApp,
}) => {
  const { post } = await createAttendedEvent(backend);
  const page = await openApp(await backend.createMember());
  await getButton(page, 'Activity').waitFor();
  await page.evaluate(() => globalThis.fakePush.setPermission('denied'));
  await page.goto(`/p/${post.id}`);
  await getButton(page, "I'm going").click();
  await expect(getButton(page.getByRole('dialog'), 'Open settings')).toBeVisible();
});

test('a cancellation whose response is lost is confirmed, and can be undone', async ({
  backend,
  openApp,
}) => {
  const { author, post } = await createAttendedEvent(backend);
  const page = await openApp(author, `/p/${post.id}`);
  await chooseMenuAction(page, 'Cancel event');
  await dropNextResponse(page, `PUT /posts/${post.id}/cancellation`);
  await getButton(page.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event').click();
  await expect(page.getByText('This event is cancelled.')).toBeVisible();

  const resumeRequest = await delayNextRequest(page, `DELETE /posts/${post.id}/cancellation`);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Undo')).toHaveAttribute('aria-busy', 'true');
  resumeRequest('continue');
  await expect(getButton(page, 'Add to calendar')).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete anyway').click();
  await expect(page.getByText('Post deleted')).toBeVisible();
});

test('a reminder stops counting down once its event is cancelled', async ({ backend, openApp }) => {
  const { author, attendee, post } = await createAttendedEvent(backend, 60);
  await scheduleRemindersJob.run(backend.services, {});
  const page = await openApp(attendee);
  await getButton(page, /^Activity/).click();
  await pollAfterDispatch(page, backend);
  await expect(getActivityRows(page)).toHaveText([/^Starts in an hour/]);

  await backend.sendRequest(author, 'PUT', `/posts/${post.id}/cancellation`, { note: 'Snow' });
  await pollAfterDispatch(page, backend);
  await expect(getActivityRows(page).getByText('Cancelled')).toBeVisible();
  await expect(getActivityRows(page).getByText('Reminder')).toBeVisible();
});

test('Delete offers Cancel first if someone has tapped Going since the post was opened', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember();
  const post = await createEvent(backend, author, TITLE, addDays(Date.now(), 7));
  const page = await openApp(author, `/p/${post.id}`);
  await expectPostDetail(page, TITLE);
  await waitForPoll(page);
  await backend.sendRequest(await backend.createMember(), 'PUT', `/posts/${post.id}/attendance`);

  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Someone is going to this event' })).toBeVisible();
});
