import { TEST_LOGINS } from '../dev/test-logins';
import { expect, signIn, test } from './support';

test('a wide window frames the app beside the test logins and the mail', async ({
  backend,
  page,
}) => {
  await backend.createMember({ email: TEST_LOGINS.student });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  const testLogins = page.getByRole('region', { name: 'Test logins' });
  await expect(testLogins).toContainText(TEST_LOGINS.student);

  await signIn(app, backend, TEST_LOGINS.student);

  await expect(page.getByRole('region', { name: 'Received mail' })).toContainText(
    backend.mailServer.getSignInCode(TEST_LOGINS.student),
  );
  await expect(app.getByRole('tablist')).toHaveCSS('width', '390px');

  await page.setViewportSize({ width: 430, height: 932 });
  await expect(page.getByRole('tablist')).toHaveCSS('width', '430px');
  await expect(testLogins).toHaveCount(0);
});
