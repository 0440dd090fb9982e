import {
  expect,
  expectPostTitles,
  getButton,
  getField,
  getPostRow,
  goBack,
  openProfile,
  test,
} from './support';
import { expectAccessiblePage } from './support/accessibility';
import { createSpamReports, fileReports } from './support/moderation';
import {
  chooseMenuAction,
  createPostWithReader,
  getPostDetail,
  openPostDetail,
} from './support/post-detail';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const getMark = (scope) => scope.getByRole('img', { name: 'Verified' });
const getAuthorHeader = (page) => page.getByTestId('author-header').filter({ visible: true });

async function createRegistryAndImitation(backend, columns = {}) {
  const office = await backend.createMember({
    displayName: 'Academic Registry',
    email: 'registry@example.edu',
    faculty: 'Senate House',
    createdAt: '2024-09-15',
    ...columns,
  });
  const imitator = await backend.createMember({
    displayName: 'Academic Registry ✓',
    email: 'sam.lee@example.edu',
  });
  await backend.createPost(office, { title: 'Exam timetable is out', image: 'library' });
  await backend.createPost(imitator, { title: 'Exam moved to Friday' });
  return { office, imitator };
}

async function openAuthorPage(page, postTitle) {
  await (await openPostDetail(page, postTitle)).getByTestId('post-byline').click();
  return getAuthorHeader(page);
}

test('a reader tells a verified office from an imitation, and opens both pages', async ({
  backend,
  openApp,
}) => {
  await createRegistryAndImitation(backend, { verifiedAt: new Date() });
  const page = await openApp(await backend.createMember());
  await expect(getMark(getPostRow(page, 'Exam timetable is out'))).toBeVisible();
  await expect(getMark(getPostRow(page, 'Exam moved to Friday'))).toHaveCount(0);
  await expect(page.getByText('✓')).toHaveCount(0);

  const header = await openAuthorPage(page, 'Exam timetable is out');
  await expect(header).toContainText(/Senate House.*1 post.*joined September 2024.*Verified by/);
  await expectPostTitles(page, 'author', ['Exam timetable is out']);
  await expectAccessiblePage(getMark(header));
  await goBack(page);
  await expect(getMark(getPostDetail(page))).toBeVisible();
  await goBack(page);

  await openAuthorPage(page, 'Exam moved to Friday');
  await expectPostTitles(page, 'author', ['Exam moved to Friday']);
  await expect(header).not.toContainText('Verified');
  await expect(getMark(header)).toHaveCount(0);
  await expect(getButton(page, 'Member details')).toHaveCount(0);
});

test('the author page blocks and unblocks, and a linked post offers Unblock', async ({
  backend,
  openApp,
}) => {
  const { author, post, reader } = await createPostWithReader(backend);
  const page = await openApp(reader);
  await openAuthorPage(page, post.title);
  await chooseMenuAction(page, 'Block Jazz Society');
  await getButton(page, 'Block').click();
  await expectPostTitles(page, 'author', []);
  await getButton(page, 'Unblock').click();
  await expectPostTitles(page, 'author', [post.title]);

  await backend.sendRequest(reader, 'PUT', `/me/blocks/${author.id}`);
  await openApp(reader, `/p/${post.id}`);
  await getButton(getPostDetail(page), 'Unblock').click();
  await expect(getButton(page, 'Unblock')).toBeHidden();
  expect((await backend.sendRequest(reader, 'GET', '/me/blocks')).body.items).toEqual([]);
});

test('a moderator sees similar names, verifies the office, and removes the mark', async ({
  backend,
  openApp,
}) => {
  await createRegistryAndImitation(backend);
  const page = await openApp(await backend.createModerator());
  const header = await openAuthorPage(page, 'Exam timetable is out');
  await getButton(page, 'Member details').click();
  await getButton(page, 'Verify').click();
  const sheet = page.getByRole('dialog', { name: 'Verify Academic Registry' });
  await expect(sheet).toContainText(/registry@example.edu.*1 other account.*sam.lee@example.edu/);
  await expectAccessiblePage(sheet);

  await getButton(sheet, /sam.lee@example.edu/).click();
  await expect(getPostRow(page, 'Exam moved to Friday')).toBeVisible();
  await goBack(page);
  await getButton(page, 'Member details').click();
  await getButton(page, 'Verify').click();
  await getButton(page, 'Verify account').click();
  const memberSheet = page.getByRole('dialog', { name: 'Member details' });
  await expect(memberSheet).toContainText(/Earlier actions.*Account verified/);
  await getButton(memberSheet, 'Close').click();
  await expect(getMark(header)).toBeVisible();

  await getButton(page, 'Member details').click();
  await getButton(page, 'Remove verified mark').click();
  await getButton(page, 'Remove mark').click();
  await getButton(memberSheet, 'Close').click();
  await expect(getMark(page)).toHaveCount(0);
});

test('a name change warns of losing the mark, and a similar name is rejected', async ({
  backend,
  openApp,
}) => {
  const { office } = await createRegistryAndImitation(backend, { verifiedAt: new Date() });
  await backend.createMember({ displayName: 'IT Services', verifiedAt: new Date() });
  const page = await openApp(office);
  await openProfile(page, 'Edit profile');

  async function changeName(name) {
    await getField(page, 'Display name').fill(name);
    await getButton(page, 'Save').click();
    const warning = page.getByRole('dialog', { name: 'Give up your verified mark?' });
    await getButton(warning, 'Change name').click();
  }

  await changeName('lT services');
  await expect(page.getByText("too close to a verified account's name")).toBeVisible();
  expect((await backend.sendRequest(office, 'GET', '/me')).body.isVerified).toBe(true);
  await changeName('Exams Office');
  await expect(page.getByRole('heading', { name: 'Exams Office' })).toBeVisible();
  await expect(getMark(page)).toHaveCount(0);
});

test('Activity and the post tell its author of an automatic hide', async ({ backend, openApp }) => {
  const { author, post } = await createPostWithReader(backend, { image: 'film-poster' });
  const moderator = await backend.createModerator();
  await backend.sendRequest(moderator, 'PUT', `/moderation/members/${author.id}/verification`);
  await backend.sendRequest(moderator, 'POST', `/moderation/members/${author.id}/reset-name`);
  await fileReports(backend, post.id, createSpamReports(5));
  const page = await openApp(author);
  await getButton(page, /^Activity/).click();
  const rows = page.getByTestId('activity-row');
  await expect(rows).toHaveText([
    /Your post was hidden.*Winter jazz night · After reports/,
    /A moderator reset your name/,
    /Your account is verified/,
  ]);

  await rows.first().click();
  await expect(getPostDetail(page)).toContainText(/Hidden by moderator.*reported.*review/s);
  await goBack(page);
  await rows.nth(1).click();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
});

test('on a small phone, no word of a long name breaks, and the mark follows the last', async ({
  backend,
  openApp,
  page,
}) => {
  const author = await backend.createMember({
    displayName: 'Wolfgang-Maximilian Featherstonehaugh II',
    verifiedAt: new Date(),
  });
  const post = await backend.createPost(author);
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(await backend.createMember(), `/p/${post.id}`);

  async function expectNameLayout(scope) {
    const listWordRects = (word) =>
      scope.getByText(author.displayName).evaluate(({ firstChild }, text) => {
        const range = new Range();
        range.setStart(firstChild, firstChild.data.indexOf(text));
        range.setEnd(firstChild, range.startOffset + text.length);
        return [...range.getClientRects()].map((rect) => rect.toJSON());
      }, word);
    expect(await listWordRects('Featherstonehaugh')).toHaveLength(1);
    const [lastWordRect] = await listWordRects('II');
    const markBox = await getMark(scope).boundingBox();
    expect(Math.abs(markBox.x - lastWordRect.right)).toBeLessThan(8);
    const getCenterY = ({ y, height }) => y + height / 2;
    expect(Math.abs(getCenterY(markBox) - getCenterY(lastWordRect))).toBeLessThan(2);
  }

  await expectNameLayout(page.getByTestId('post-byline'));
  await page.getByTestId('post-byline').click();
  await expectNameLayout(getAuthorHeader(page));
});

test("a tall photo takes at most 45% of the screen's height", async ({ backend, openApp }) => {
  const { post, reader } = await createPostWithReader(backend, { image: 'film-poster' });
  const page = await openApp(reader, `/p/${post.id}`);
  const { width, height } = await getButton(page, 'View photo full screen').boundingBox();
  expect(height).toBeLessThanOrEqual(page.viewportSize().height * 0.45);
  expect(width / height).toBeCloseTo(post.imageWidth / post.imageHeight, 1);
});
