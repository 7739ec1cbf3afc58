import { type BrowserContext, expect, test as base } from '@playwright/test';

import type { Scenario } from '@/dev/scenario';

import { Phone } from './Phone';

export type PhoneOptions = Scenario & { theme?: 'light' | 'dark' };

/** Messages about the browser or react-native-web that do not occur on a phone. */
const BROWSER_ONLY_MESSAGES = [
  // Chromium logs each 4xx response, including expected ones such as `outside_coverage`.
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /GPU stall due to ReadPixels/,
  /^props\.pointerEvents is deprecated/,
  /Reduced motion setting is enabled/,
];

export const test = base.extend<{
  /** Each call opens another phone with its own storage: onboarded, with location allowed. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}>({
  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async ({ theme = 'light', isOnboarded = true, ...scenario } = {}) => {
      const context = await browser.newContext({ colorScheme: theme });
      contexts.push(context);
      context.on('weberror', (error) => consoleProblems.push(`${error.error().stack}`));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
      });
      // Leaving Metro's sockets unanswered keeps a file change from reloading the page.
      await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);

      const phone = new Phone(await context.newPage());
      const access = isOnboarded ? 'precise' : 'undetermined';
      await phone.launchApp({ access, isOnboarded, ...scenario });
      return phone;
    });

    const unexpectedProblems = consoleProblems.filter(
      (text) => !BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(text)),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
