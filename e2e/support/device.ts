import type { BrowserContext, Page, Route } from '@playwright/test';

import { createSession } from '../../server/src/features/auth/sessions';
import type { Backend, Member } from './backend';

/** Points every page of `context` at `backend`; dev/app/server-urls.ts reads the value. */
export async function connectContext(context: BrowserContext, backend: Backend) {
  await context.addInitScript((serverUrls) => Object.assign(globalThis, { serverUrls }), {
    apiUrl: backend.url,
    mailUrl: `${backend.toolsUrl}/mail`,
    pushRelayUrl: backend.toolsUrl,
  });
}

/** Replaces the storage of `context` with what the app keeps after `member` signs in. */
export async function storeSession(context: BrowserContext, backend: Backend, member: Member) {
  const { body: user } = await backend.sendRequest(member, 'GET', '/me');
  // The device has its own session, so `member.token` outlives a sign-out in the app.
  const token = await createSession(backend.database, member.id);
  const localStorage = [
    { name: 'quadwire:sessionToken', value: token },
    { name: 'quadwire:currentUser', value: JSON.stringify({ version: 1, state: user }) },
  ];
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: backend.appUrl, localStorage }],
  });
}

async function fulfillFromNode(route: Route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    contentType: response.headers.get('content-type')!,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Cuts the network. The app's own files still load, as on a phone, so `page.reload()` works. */
export async function goOffline(page: Page) {
  const context = page.context();
  const { origin } = new URL(process.env.E2E_APP_URL!);
  // Chromium treats a fulfilled page as a public site, which needs this to reach the test's server.
  await context.grantPermissions(['local-network-access'], { origin });
  await context.route(`${origin}/**`, fulfillFromNode);
  await context.setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}
