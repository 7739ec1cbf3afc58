import { APP_URL } from './environment';

/** Requests the bundle once, so that its build time and errors are not attributed to a test. */
export default async function buildBundle() {
  const html = await (await fetch(APP_URL, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${APP_URL} has no bundle script: ${html}`);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the app: ${JSON.parse(body).message}`);
}
