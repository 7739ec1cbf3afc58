import { buildCrashReport } from '@/lib/feedback/crashReport';
import { zCrashReport } from '@/services/api/generated/zod.gen';

const BUILD = { appVersion: '1.0.0', osName: 'ios', osVersion: '26.2' };
const IOS_FRAME =
  '    at PinRow (address at /var/containers/Bundle/Application/6F1C2A90-55D1-4E0B-9C43-0A7E1B2C3D4E/Pinward.app/main.jsbundle:1:482113)';

function buildError(message: string, frames = [IOS_FRAME]) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join('\n'),
  });
}

it('keeps the code position, without the message or the installation directory', () => {
  expect(buildCrashReport(buildError('Harbour Inn at 60.16680, 24.94030'), BUILD)).toEqual({
    appVersion: '1.0.0',
    platform: 'ios 26.2',
    errorName: 'TypeError',
    stack: 'at PinRow (main.jsbundle:1:482113)',
  });
});

it('reads an Android frame', () => {
  const error = buildError('', ['    at ?anon_0_ (address at index.android.bundle:1:9021)']);

  expect(buildCrashReport(error, BUILD).stack).toBe('at ?anon_0_ (index.android.bundle:1:9021)');
});

it('omits a line of the message that has the form of a frame', () => {
  const error = buildError('Invalid note: meet\n  at Harbour Inn (room:4:12)');

  expect(buildCrashReport(error, BUILD).stack).not.toContain('Harbour');
});

it.each(['Harbour Inn', { lat: 60.1668 }, null])('omits the thrown value %j', (value) => {
  expect(buildCrashReport(value, BUILD)).toMatchObject({ errorName: 'UnknownError', stack: '' });
});

it('omits an error name that is not an identifier', () => {
  const error = Object.assign(new Error(), { name: 'Harbour Inn' });

  expect(buildCrashReport(error, BUILD).errorName).toBe('UnknownError');
});

it("keeps a stack overflow within the server's limits", () => {
  const frames = Array(5000).fill(`    at ${'f'.repeat(400)} (main.jsbundle:1:1)`);

  expect(zCrashReport.safeParse(buildCrashReport(buildError('', frames), BUILD)).success).toBe(
    true,
  );
});
