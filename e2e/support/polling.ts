import { expect, type Page } from '@playwright/test';

/** Waits until the device has saved a poll position other than `previousPosition`. */
export async function waitForPoll(page: Page, previousPosition?: string) {
  const handle = await page.waitForFunction((previous) => {
    const [, json] = Object.entries(localStorage).find(([key]) => key.endsWith(':poll')) ?? [];
    const position = json && JSON.parse(json).state.position;
    return position !== previous && position;
  }, previousPosition);
  return handle.jsonValue();
}

/** Sends the app to the background for `absenceMinutes` and back, and waits for its poll. */
export async function returnToApp(page: Page, absenceMinutes = 0) {
  const position = await waitForPoll(page);
  // The server's clock stays, so the position that would have expired is left out.
  if (absenceMinutes > 60) {
    await page.route(
      /\/posts\/recent/,
      (route) => route.continue({ url: route.request().url().replace('position=', 'expired=') }),
      { times: 1 },
    );
  }
  await page.evaluate((absenceMs) => {
    function setVisibility(value) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
    const getNow = Date.now;
    Date.now = () => getNow() - absenceMs;
    setVisibility('hidden');
    Date.now = getNow;
    setVisibility('visible');
  }, absenceMinutes * 60_000);
  await waitForPoll(page, position);
}

/** Advances the installed clock by one poll interval at a time, until `assertState` passes. */
export function advanceClockUntil(page: Page, assertState: () => Promise<void>) {
  return expect(async () => {
    await page.clock.fastForward(30_000);
    await assertState();
  }).toPass();
}
