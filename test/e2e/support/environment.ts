import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = 8590;
export const APP_PORT = 8591;

/** With E2E_REUSE_DEV=1 the tests use a running `npm run dev` instead of starting their own. */
export const IS_REUSING_DEV = process.env.E2E_REUSE_DEV === '1';
export const API_URL = `http://127.0.0.1:${IS_REUSING_DEV ? 8000 : API_PORT}`;
export const APP_URL = `http://localhost:${IS_REUSING_DEV ? 8081 : APP_PORT}`;

/** Pixels per dp in screenshots. Software WebGL makes 2 several times as slow. */
export const SCREENSHOT_SCALE = Number(process.env.SCREENSHOT_SCALE ?? 1);

function replaceUrlPath(url: string, pathname: string) {
  return Object.assign(new URL(url), { pathname }).href;
}

/** The tests' own database, Redis index and data directory, on the developer's servers. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: replaceUrlPath(process.env.DATABASE_URL ?? 'postgresql:///', '/pinward_e2e'),
  REDIS_URL: replaceUrlPath(process.env.REDIS_URL ?? 'redis://localhost:6379', '/14'),
  PINWARD_DATA_DIRECTORY: path.resolve('node_modules/.cache/pinward-e2e'),
  BROWSER: 'none',
};

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
export function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory: string) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
