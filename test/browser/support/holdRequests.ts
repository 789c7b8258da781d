import type { Page } from '@playwright/test';

/** Runs in the page. The request timeout and the retry, both 5 s, would end a state mid-audit. */
function disableLongTimers() {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0) =>
      delayMs < 5000 ? startTimer(callback, delayMs) : 0,
  });
}

/**
 * Holds every request whose path is in `pathnames`, which keeps a screen in its loading state.
 * After `failRequests` they get status 500 with an invalid body, until `restoreRequests`.
 * Called before `openApp`, it also disables the app's timeouts and polls for the whole test.
 */
export async function holdRequests(page: Page, pathnames: string[]) {
  let failRequests = () => {};
  const failureRequested = new Promise<void>((resolve) => (failRequests = resolve));
  await page.addInitScript(disableLongTimers);
  await page.route(
    (url) => pathnames.includes(url.pathname),
    async (route) => {
      await failureRequested;
      await route.fulfill({ status: 500, json: {} });
    },
  );
  return { failRequests, restoreRequests: () => page.unrouteAll({ behavior: 'wait' }) };
}
