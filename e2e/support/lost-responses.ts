import type { Page, Route } from '@playwright/test';

import { goOffline } from './device';

/** Applies `handleRoute` to the next request that matches `route`, such as `PUT /me`. */
async function interceptNextRequest(
  page: Page,
  route: string,
  handleRoute: (route: Route) => Promise<void>,
) {
  const [method, path] = route.split(' ');
  let isHandled = false;
  await page.route(
    (url) => url.pathname === path,
    (matchedRoute) => {
      if (isHandled || matchedRoute.request().method() !== method) return matchedRoute.fallback();
      isHandled = true;
      return handleRoute(matchedRoute);
    },
  );
}

/** Lets the server commit the next request to `route`, and drops its response. */
export function dropNextResponse(page: Page, route: string, { shouldGoOffline = false } = {}) {
  return interceptNextRequest(page, route, async (matchedRoute) => {
    await matchedRoute.fetch();
    if (shouldGoOffline) await goOffline(page);
    await matchedRoute.abort();
  });
}

/** Fails the next request to `route` before it reaches the server. */
export function dropNextRequest(page: Page, route: string) {
  return interceptNextRequest(page, route, (matchedRoute) => matchedRoute.abort());
}

/** Delays the next request to `route` until the returned function sends or aborts it. */
export async function delayNextRequest(page: Page, route: string) {
  let resumeRequest;
  const outcome = new Promise<'continue' | 'abort'>((resolve) => (resumeRequest = resolve));
  await interceptNextRequest(page, route, async (matchedRoute) => matchedRoute[await outcome]());
  return resumeRequest;
}
