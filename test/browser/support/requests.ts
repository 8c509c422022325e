import type { Page, Route } from '@playwright/test';

/** Keeps the next such request waiting, until the test lets it `continue` or has it `abort`. */
export async function holdRequest({ page }: { page: Page }, url: string | RegExp) {
  let hold;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route(url, hold, { times: 1 });
  return async (end: 'continue' | 'abort') => (await held)[end]();
}
