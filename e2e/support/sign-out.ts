import type { Page } from '@playwright/test';

import { openProfile } from './actions';

/** Signs out from a tab. */
export async function signOut(page: Page) {
  await openProfile(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
