import { expect, getButton, getField, getPostRow, openProfile, test } from './support';
import { openPostDetail } from './support/post-detail';

const STACKED_LETTER = `Z${'\u0301\u0308'.repeat(40)}`;

test('stored direction overrides, stacked marks and empty lines disturb nothing', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember({ displayName: '\u202eAda Byron' });
  await backend.createPost(author, {
    title: `\u202eJazz night ${STACKED_LETTER}`,
    body: `Tickets: example.edu${'\n'.repeat(300)}「https://example.edu/a」です`,
    category: 'event',
    eventStart: new Date(),
    eventLocation: '\u202eGreat Hall',
  });
  const page = await openApp(await backend.createMember());

  const shownTitle = `Jazz night ${STACKED_LETTER.slice(0, 5)}`;
  const rowText = await getPostRow(page, shownTitle).innerText();
  expect(rowText).toMatch(/Jazz night Z\p{M}{4}\n[^]*Great Hall[^]*Ada Byron/u);
  expect(rowText).not.toContain('\u202e');

  const detail = await openPostDetail(page, shownTitle);
  await expect(detail.getByRole('link')).toHaveText(['example.edu', 'example.edu/a']);
  expect(await detail.innerText()).toContain('Tickets: example.edu\n\n「example.edu/a」です');
  expect(await detail.innerText()).not.toContain('\u202e');
});

test('a stored name that is no longer valid does not prevent saving the faculty', async ({
  backend,
  openApp,
}) => {
  const member = await backend.createMember({ displayName: '\u0301\u0301' });
  const page = await openApp(member);
  await openProfile(page, 'Edit profile');

  await getField(page, 'Faculty').fill('Law');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
  const { body } = await backend.sendRequest(member, 'GET', '/me');
  expect(body).toMatchObject({ displayName: member.displayName, faculty: 'Law' });
});
