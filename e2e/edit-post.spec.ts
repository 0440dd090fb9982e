import {
  expect,
  expectPostDetail,
  getButton,
  getField,
  openPost,
  openTab,
  signIn,
  test,
} from './support';
import { addPhoto, listOwnPosts, publishDraft, TITLE, writeDraft } from './support/post-form';

test('saves changes to an old event and leaves the new-post draft alone', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember();
  const eventStart = '2020-05-01T18:00:00.000Z';
  const post = await backend.createPost(member, { category: 'event', eventStart, image: 'record' });
  const page = await openApp(member);
  await writeDraft(page);

  await page.goto(`/p/${post.id}`);
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Story')).toHaveValue(post.body);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getField(page, 'Title').fill('A corrected title');
  await getButton(page, 'Save').click();

  await expectPostDetail(page, 'A corrected title');
  expect(await listOwnPosts(backend, member)).toMatchObject([
    { eventStart, imagePath: post.imagePath, editedAt: expect.any(String) },
  ]);
  await getButton(page, 'Back').click();
  await openTab(page, 'Submit');
  await expect(getField(page, 'Title')).toHaveValue(TITLE);
});

test('replaces, then removes the photo', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const post = await backend.createPost(member, { image: 'record' });
  const page = await openApp(member, `/p/${post.id}`);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove photo').click();
  await addPhoto(page);
  await getField(page, 'Describe the photo').fill('An orange wall');
  await getButton(page, 'Save').click();
  await expectPostDetail(page, post.title);
  expect(await listOwnPosts(backend, member)).toMatchObject([
    { imageWidth: 640, imageAltText: 'An orange wall' },
  ]);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();
  await expectPostDetail(page, post.title);
  expect(await listOwnPosts(backend, member)).toMatchObject([
    { imagePath: null, imageAltText: null },
  ]);
});

test('asks before Back or a notification discards changes', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const post = await backend.createPost(member);
  const otherPost = await backend.createPost(await backend.createMember(), { title: TITLE });
  const page = await openApp(member, `/p/${post.id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('An unsaved title');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Title')).toHaveValue('An unsaved title');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await expectPostDetail(page, post.title);

  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Title')).toHaveValue(post.title);
  await getField(page, 'Title').fill('An unsaved title');
  await page.evaluate((postId) => globalThis.fakePush.fireOpen(postId), otherPost.id);
  await getButton(page, 'Discard changes').click();
  await expectPostDetail(page, TITLE);
});

test("shows a start beyond a daylight-saving change in each reader's zone", async ({
  backend,
  openAppOnNewDevice,
}) => {
  const member = await backend.createMember();
  const berlinPage = await openAppOnNewDevice(member, { timezoneId: 'Europe/Berlin' });
  await writeDraft(berlinPage, 'Event');
  // The start is in standard time and the end in summer time, in both zones.
  await getField(berlinPage, 'Starts').fill('2099-03-01T19:30');
  await getField(berlinPage, 'Ends').fill('2099-04-15T22:00');
  await publishDraft(berlinPage);
  expect(await listOwnPosts(backend, member)).toMatchObject([
    { eventStart: '2099-03-01T18:30:00.000Z', eventEnd: '2099-04-15T20:00:00.000Z' },
  ]);

  const page = await openAppOnNewDevice(member, { timezoneId: 'America/New_York' });
  await expect(page.getByText('1 Mar 2099, 13:30')).toBeVisible();
  await page.getByText(TITLE).click();
  await expect(page.getByTestId('post-detail')).toContainText(
    /1 Mar 2099, 13:30.*15 Apr 2099, 16:00/,
  );
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Starts')).toHaveValue('2099-03-01T13:30');
  await expect(getField(page, 'Ends')).toHaveValue('2099-04-15T16:00');
});

test('restores changes that an expired session interrupted', async ({ backend, openApp }) => {
  const member = await backend.createMember();
  const post = await backend.createPost(member);
  const page = await openApp(member, `/p/${post.id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill(TITLE);
  await addPhoto(page);
  await backend.database.deleteFrom('sessions').execute();
  await getButton(page, 'Save').click();

  await signIn(page, backend, member.email);
  await openPost(page, post.title);
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await getButton(page, 'Save').click();
  await expectPostDetail(page, TITLE);
});
