import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createTemplateDatabase } from '../../server/test/support/test-server';
import { startTestBackend, type Backend, type Member } from './backend';
import { recordConsoleErrors } from './console-guard';
import { connectContext, storeSession } from './device';

interface Fixtures {
  /** Overrides of the server's environment variables, for `test.use()`. */
  serverEnvironment: Record<string, string>;
  backend: Backend;
  /** Must be empty when the test ends. A test that expects an entry removes it. */
  consoleErrors: string[];
  /** Opens the app in `page`, signed in as `member` if one is given. */
  openApp(member?: Member, path?: string): Promise<Page>;
  /** Opens the app in a new browser context, which shares no storage with the others. */
  openAppOnNewDevice(member?: Member, contextOptions?: object): Promise<Page>;
}

async function loadApp(page: Page, backend: Backend, member?: Member, path = '/') {
  // An app that is still running could overwrite the stored session.
  await page.goto('about:blank');
  if (member) await storeSession(page.context(), backend, member);
  await page.goto(path);
  return page;
}

export const test = base.extend<Fixtures, { templateName: string }>({
  templateName: [
    async ({}, use) => {
      const { name, drop } = await createTemplateDatabase();
      await use(name);
      await drop();
    },
    { scope: 'worker' },
  ],

  serverEnvironment: [{}, { option: true }],

  backend: async ({ baseURL, serverEnvironment: environment, templateName }, use) => {
    const backend = await startTestBackend(baseURL!, { environment, templateName });
    await use(backend);
    await backend.close();
  },

  consoleErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'uncaught errors, console errors and console warnings').toEqual([]);
  },

  // `backend` comes first so that it is closed last, after the pages that are connected to it.
  context: async ({ backend, consoleErrors, context }, use) => {
    recordConsoleErrors(context, consoleErrors);
    await connectContext(context, backend);
    await use(context);
  },

  openApp: ({ page, backend }, use) => use((member, path) => loadApp(page, backend, member, path)),

  openAppOnNewDevice: async ({ browser, backend, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (member, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordConsoleErrors(context, consoleErrors);
      await connectContext(context, backend);
      return loadApp(await context.newPage(), backend, member);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
