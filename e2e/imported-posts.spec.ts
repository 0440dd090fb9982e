import { expect, getPostRow, test } from './support';
import { expectAccessiblePage } from './support/accessibility';
import { openPostDetail } from './support/post-detail';

test('an imported story names its site and opens the original', async ({ backend, openApp }) => {
  const source = await backend.createMember({
    displayName: 'University News',
    verifiedAt: new Date(),
  });
  const sourceUrl = `${backend.url}/health`;
  const story = await backend.createPost(source, { title: 'Snow', body: '', sourceUrl });
  const page = await openApp(await backend.createMember());
  await getPostRow(page, story.title).waitFor();

  const detail = await openPostDetail(page, story.title);
  await expectAccessiblePage(detail.getByText('From 127.0.0.1'));
  const [original] = await Promise.all([
    page.context().waitForEvent('page'),
    detail.getByRole('link', { name: 'Read the full story' }).click(),
  ]);
  await expect(original).toHaveURL(sourceUrl);
});
