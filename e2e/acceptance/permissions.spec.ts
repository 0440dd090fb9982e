import {
  expect,
  expectPostTitles,
  getPostRow,
  openPost,
  openProfile,
  openTab,
  test,
} from '../support';

const OTHER_TITLE = 'An unrelated post';

async function expectOnlyOtherPost(page) {
  for (const tab of ['Home', 'News'] as const) {
    await openTab(page, tab);
    await expectPostTitles(page, tab.toLowerCase(), [OTHER_TITLE]);
  }
}

test.beforeEach(async ({ backend }) => {
  await backend.createPost(await backend.createMember(), { title: OTHER_TITLE, ageHours: 1 });
});

test('8. owner rights: only the author can delete, and the post leaves every list', async ({
  backend,
  openApp,
  openAppOnNewDevice,
}) => {
  const author = await backend.createMember();
  const { title } = await backend.createPost(author);

  const readerPage = await openApp(await backend.createMember());
  await openPost(readerPage, title);
  await expect(readerPage.getByRole('button', { name: 'Report', exact: true })).toBeVisible();
  await expect(readerPage.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
  await readerPage.getByRole('button', { name: 'Back' }).click();

  const authorPage = await openAppOnNewDevice(author);
  await openTab(authorPage, 'News');
  await expectPostTitles(authorPage, 'news', [title, OTHER_TITLE]);
  await openProfile(authorPage, 'My Posts');
  await openPost(authorPage, title);
  await expect(authorPage.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await authorPage.getByRole('button', { name: 'Delete' }).click();
  await authorPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(authorPage.getByText("You haven't posted yet")).toBeVisible();
  await authorPage.getByRole('button', { name: 'Back' }).click();
  await expect(authorPage.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await authorPage.getByRole('button', { name: 'Back' }).click();
  await expectOnlyOtherPost(authorPage);
  await expectOnlyOtherPost(readerPage);
});

test('9. auto-hide: five reports hide a post and queue it for moderators', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const author = await backend.createMember();
  const { title } = await backend.createPost(author, { title: 'Essays written overnight' });

  for (let reportCount = 0; reportCount < 5; reportCount += 1) {
    const reporterPage = await openApp(await backend.createMember());
    await openPost(reporterPage, title);
    await reporterPage.getByRole('button', { name: 'Report', exact: true }).click();
    await reporterPage.getByRole('radio', { name: 'Spam' }).click();
    await reporterPage.getByRole('button', { name: 'Send report' }).click();
    await expect(reporterPage.getByText('The moderators will take a look.')).toBeVisible();
  }

  await expectOnlyOtherPost(await openApp(await backend.createMember()));

  const authorPage = await openApp(author);
  await openProfile(authorPage, 'My Posts');
  await expect(getPostRow(authorPage, title)).toContainText('Hidden by moderator');

  const moderatorPage = await openApp(await backend.createModerator());
  await openProfile(moderatorPage, 'Moderation queue');
  for (const expectedText of [title, '5 reports', 'Spam 5', 'Hidden automatically']) {
    await expect(moderatorPage.getByTestId('moderation-row')).toContainText(expectedText);
  }
});
