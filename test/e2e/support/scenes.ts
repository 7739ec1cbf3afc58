import { TOAST_DURATION_MS } from '@/constants/theme';

import { findControlViolations } from './accessibility';
import { SCREENSHOT_SCALE } from './environment';
import { expect, type PhoneOptions, test } from './fixtures';
import type { Phone } from './Phone';

/** Ordered so that each step changes either the size or the theme, not both. */
const VARIANTS = [
  { size: '390x844', theme: 'light' },
  { size: '320x568', theme: 'light' },
  { size: '320x568', theme: 'dark' },
  { size: '390x844', theme: 'dark' },
] as const;

/** Layout, safe area and sheet position each follow a resize in a later frame. */
const LAYOUT_DELAY_MS = 400;

const CAPTURE_TIMEOUT_MS = 60_000;

/**
 * Writes screenshots/<name>.<theme>.<size>.png, and all four side by side as <name>.png.
 * Fails the test, without stopping it, if a control is not accessible.
 */
export async function captureScene(phone: Phone, name: string) {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const images: Buffer[] = [];
  for (const { size, theme } of VARIANTS) {
    await phone.page.emulateMedia({ colorScheme: theme });
    await phone.selectOption('Screen size', size);
    await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
    await phone.waitForMaps();
    images.push(
      await phone.screen.screenshot({
        path: `screenshots/${name}.${theme}.${size}.png`,
        style: '#phone { border-radius: 0 !important }',
      }),
    );
    if (theme === 'light') {
      expect.soft(await findControlViolations(phone), `controls of ${name} at ${size}`).toEqual([]);
    }
  }
  await phone.page.emulateMedia({ colorScheme: 'light' });

  const overview = await phone.page.context().newPage();
  const tags = images.map(
    (image) =>
      `<img srcset="data:image/png;base64,${image.toString('base64')} ${SCREENSHOT_SCALE}x">`,
  );
  await overview.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 16px; padding: 16px; background: gray">${tags.join('')}</main>`,
  );
  await overview.getByRole('main').screenshot({ path: `screenshots/${name}.png`, scale: 'css' });
  await overview.close();
}

/** Keeps every later toast on screen, so that all four captures of a scene show it. */
export function disableToastTimeout({ app }: Phone) {
  return app.locator('body').evaluate((_body, toastDurationMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...parameters: unknown[]) =>
        delayMs === toastDurationMs ? 0 : startTimer(handler, delayMs, ...parameters),
    });
  }, TOAST_DURATION_MS);
}

/** Opens the app with `options`, runs `arrange` and captures the result. */
export function defineScene(
  name: string,
  options: PhoneOptions,
  arrange?: (phone: Phone) => Promise<unknown>,
) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone(options);
    await arrange?.(phone);
    await captureScene(phone, name);
  });
}
