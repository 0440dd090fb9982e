import {
  expect,
  expectPostDetail,
  getButton,
  getField,
  goBack,
  goOffline,
  goOnline,
  test,
} from './support';
import { delayNextRequest, dropNextResponse } from './support/lost-responses';
import { addPhoto, listOwnPosts } from './support/post-form';

const firstStory = 'Three student bands, one long evening.';
const secondStory = 'Four student bands, one long evening.';
const movedEvent = { eventStart: '2099-05-02T19:00:00.000Z', eventLocation: 'Great Hall' };
let member, post, page;

async function openEditor({ id }) {
  await page.goto(`/p/${id}`);
  await getButton(page, 'Edit').waitFor();
  const revalidation = page.waitForResponse(`**/posts/${id}`);
  await getButton(page, 'Edit').click();
  await revalidation;
}

test.beforeEach(async ({ backend, openApp }) => {
  member = await backend.createMember();
  post = await backend.createPost(member, {
    category: 'event',
    body: firstStory,
    eventStart: '2099-05-01T18:00:00.000Z',
    eventLocation: 'Room 1',
  });
  page = await openApp(member);
  await openEditor(post);
});

const editOnOtherDevice = (backend, patch) =>
  backend.sendRequest(member, 'PATCH', `/posts/${post.id}`, patch);

test('one changed word keeps the time and room that another phone set', async ({ backend }) => {
  await getField(page, 'Story').fill(secondStory);
  await editOnOtherDevice(backend, movedEvent);
  const request = page.waitForRequest((sentRequest) => sentRequest.method() === 'PATCH');
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Changes saved/)).toBeVisible();
  expect((await request).postDataJSON()).toEqual({
    body: secondStory,
    expectedVersion: expect.any(Number),
  });
  expect(await listOwnPosts(backend, member)).toMatchObject([{ ...movedEvent, body: secondStory }]);
});

test('an open form shows and takes what another phone changed', async ({ backend }) => {
  await getField(page, 'Story').fill(secondStory);
  await goOffline(page);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await editOnOtherDevice(backend, movedEvent);
  await goOnline(page);

  await expect(page.getByTestId('remote-changes')).toContainText(/2 May 2099.*Great Hall/);
  await expect(getField(page, 'Location')).toHaveValue('Great Hall');
  await expect(getField(page, 'Story')).toHaveValue(secondStory);
});

const otherStory = 'Three student bands, and a surprise guest.';
for (const [choice, expectedStory] of [
  ['Keep mine', secondStory],
  ['Use this instead', otherStory],
]) {
  test(`two versions of the story are both shown before "${choice}"`, async ({ backend }) => {
    await getField(page, 'Title').fill('Spring jazz night');
    await getField(page, 'Story').fill(secondStory);
    const resumeRequest = await delayNextRequest(page, `PATCH /posts/${post.id}`);
    await getButton(page, 'Save').click();
    await editOnOtherDevice(backend, { ...movedEvent, body: otherStory });
    resumeRequest('continue');

    await expect(page.getByTestId('remote-changes')).toContainText(otherStory);
    await expect(getButton(page, 'Save')).toBeDisabled();
    expect(await listOwnPosts(backend, member)).toMatchObject([{ body: otherStory }]);

    await openEditor(post);
    await expect(getField(page, 'Story')).toHaveValue(secondStory);
    await getButton(page, choice).click();
    await getButton(page, 'Save').click();
    await expectPostDetail(page, 'Spring jazz night');
    expect(await listOwnPosts(backend, member)).toMatchObject([
      { ...movedEvent, body: expectedStory },
    ]);
  });
}

test('unsaved text and photo are kept while another post is edited', async ({ backend }) => {
  await getField(page, 'Story').fill(secondStory);
  await addPhoto(page);

  await openEditor(await backend.createPost(member));
  await getField(page, 'Title').fill('A title to discard');
  await goBack(page);
  await getButton(page, 'Discard changes').click();

  await openEditor(post);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await listOwnPosts(backend, member))[1]).toMatchObject({
    body: secondStory,
    imageWidth: 640,
  });
});

test('Back during a slow Save asks nothing, and the upload and the save finish', async ({
  backend,
}) => {
  await getField(page, 'Title').fill('Spring jazz night');
  await addPhoto(page);
  const resumeRequest = await delayNextRequest(page, 'POST /media');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
  await goBack(page);
  await expectPostDetail(page, post.title);

  resumeRequest('continue');
  await expect(page.getByText('Changes saved')).toBeVisible();
  await expectPostDetail(page, 'Spring jazz night');
  expect(await listOwnPosts(backend, member)).toMatchObject([{ imageWidth: 640 }]);
  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(page.getByTestId('remote-changes')).toBeHidden();
});

test('a slow Save that fails after Back says so and keeps the changes', async () => {
  await getField(page, 'Story').fill(secondStory);
  const resumeRequest = await delayNextRequest(page, `PATCH /posts/${post.id}`);
  await getButton(page, 'Save').click();
  await goBack(page);
  await expectPostDetail(page, post.title);

  resumeRequest('abort');
  await expect(page.getByText(/^Saving your changes didn't finish/)).toBeVisible();
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Story')).toHaveValue(secondStory);
});

test('a Save whose response is lost is confirmed', async () => {
  await getField(page, 'Title').fill('Spring jazz night ');
  await dropNextResponse(page, `PATCH /posts/${post.id}`);
  await getButton(page, 'Save').click();
  await expectPostDetail(page, 'Spring jazz night');
});

test('Back does not call an unconfirmed Save unsaved, and the reconnection confirms it', async () => {
  await getField(page, 'Title').fill('Spring jazz night');
  await dropNextResponse(page, `PATCH /posts/${post.id}`, { shouldGoOffline: true });
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('dialog')).toContainText('may have been saved');
  await getButton(page, 'Leave').click();

  await goOnline(page);
  await expect(page.getByText('Changes saved')).toBeVisible();
  await expectPostDetail(page, 'Spring jazz night');
});
