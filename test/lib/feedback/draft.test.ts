import { SAMPLE_IMAGE } from '@/dev/fakes/createFakeScreenshotService';
import { validateDraft, validateScreenshot } from '@/lib/feedback/draft';

import { buildDraft } from '../../support/feedback';

it.each([
  { length: 9, expectedError: 'Write at least 10 characters.' },
  { length: 10, expectedError: null },
  { length: 2000, expectedError: null },
  { length: 2001, expectedError: 'Write at most 2,000 characters.' },
])('validates a text of $length emoji between spaces', ({ length, expectedError }) => {
  const draft = buildDraft({ text: `  ${'🚲'.repeat(length)}\n` });

  expect(validateDraft(draft).text).toBe(expectedError);
});

it.each(['', '  ', 'aino@example.com', ' Aino+pins@Example.com '])(
  'accepts the reply address %j',
  (replyTo) => {
    expect(validateDraft(buildDraft({ replyTo })).replyTo).toBeNull();
  },
);

it.each(['aino', 'aino@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'rejects the reply address %j',
  (replyTo) => {
    expect(validateDraft(buildDraft({ replyTo })).replyTo).toMatch(/^Enter an address/);
  },
);

it.each([
  [{ byteCount: 10 * 2 ** 20 }, null],
  [{ byteCount: 10 * 2 ** 20 + 1 }, 'Choose an image of up to 10 MB.'],
  [{ mimeType: 'image/heic' }, 'Choose a PNG, JPEG or WebP image.'],
  [{ mimeType: null }, 'Choose a PNG, JPEG or WebP image.'],
])('validates a screenshot with %j', (overrides, expectedError) => {
  expect(validateScreenshot({ ...SAMPLE_IMAGE, ...overrides })).toBe(expectedError);
});
