import { expect, getButton, getField, goBack, openProfile, openTab, test } from './support';
import { expectAccessiblePage } from './support/accessibility';
import { getAgendaEvent, openAgenda } from './support/agenda';
import { chooseMenuAction, createPostWithReader, openPostDetail } from './support/post-detail';
import { writeDraft } from './support/post-form';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectAccessibleDialog(page, name: string | RegExp) {
  const dialog = page.getByRole('dialog', { name });
  await expectAccessiblePage(dialog);
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
}

test("an organizer's Activity, Agenda, cancelled event and Post again", async ({
  backend,
  openApp,
}) => {
  const { author, post } = await createPostWithReader(backend, {
    category: 'event',
    eventStart: new Date('2099-01-15T19:30Z'),
  });
  await backend.sendRequest(author, 'PUT', `/posts/${post.id}/cancellation`, { note: 'Snow' });
  const page = await openApp(author);
  await writeDraft(page);
  await getButton(page, 'Activity').click();
  await expectAccessiblePage(page.getByText('Nothing here yet'));
  await goBack(page);

  await openTab(page, 'Events');
  await openAgenda(page);
  await page.getByRole('radio', { name: 'Going' }).click();
  await expectAccessiblePage(page.getByText('No plans yet'));
  await getButton(page, 'Show everything').click();
  await getAgendaEvent(page, post.title).click();
  await expectAccessiblePage(getButton(page, 'Undo'));
  await chooseMenuAction(page, 'Post again');
  await expectAccessibleDialog(page, 'Replace your draft?');
});

test('authors in Search, and a blocked author', async ({ backend, openApp }) => {
  const { reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('jazz society');
  const authorButton = getButton(page, /^Jazz Society/);
  await expectAccessiblePage(authorButton);
  await authorButton.click();
  await chooseMenuAction(page, 'Block Jazz Society');
  await expectAccessiblePage(getButton(page, 'Block'));
  await getButton(page, 'Block').click();
  await expectAccessiblePage(getButton(page, 'Unblock'));
});

test('the confirmations of a notice and of the member tools', async ({ backend, openApp }) => {
  const post = await backend.createPost(await backend.createMember({ verifiedAt: new Date() }));
  const moderator = await backend.createModerator();
  const page = await openApp(moderator);
  await openPostDetail(page, post.title);
  await chooseMenuAction(page, 'Campus notice');
  await page.getByRole('switch', { name: 'Notify everyone' }).click();
  await getButton(page, 'Put up notice').click();
  await expectAccessibleDialog(page, /^Notify \d+ members/);

  await openApp(moderator, `/p/${post.id}`);
  await chooseMenuAction(page, 'Member details');
  await getButton(page, 'Reset name').click();
  await expectAccessibleDialog(page, /^Reset the name/);
  await getButton(page, 'Remove verified mark').click();
  await expectAccessibleDialog(page, /^Remove .*'s mark/);
});

test("the confirmations of changes to one's own account", async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember({ verifiedAt: new Date() }));
  await openProfile(page, 'Edit profile');
  await getField(page, 'Display name').fill('Exams Office');
  await getButton(page, 'Save').click();
  await expectAccessibleDialog(page, 'Give up your verified mark?');
  await goBack(page);
  await expectAccessiblePage(getButton(page, 'Discard changes'));
  await getButton(page, 'Discard changes').click();

  await getButton(page, 'Account and data').click();
  await getButton(page, /^Delete my account/).click();
  await expectAccessibleDialog(page, 'Delete your account?');
});
