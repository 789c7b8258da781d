import type { Page } from '@playwright/test';

/**
 * Holds every request whose path is in `pathnames`, which keeps a screen in its loading state.
 * After `failRequests` they get status 500 with an invalid body, until `restoreRequests`.
 */
export async function holdRequests(page: Page, pathnames: string[]) {
  let failRequests = () => {};
  const failureRequested = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    (url) => pathnames.includes(url.pathname),
    async (route) => {
      await failureRequested;
      await route.fulfill({ status: 500, json: {} });
    },
  );
  return { failRequests, restoreRequests: () => page.unrouteAll({ behavior: 'wait' }) };
}
