import { range } from 'es-toolkit';

import { formatDiagnostics } from '@/lib/feedback/diagnostics';
import {
  createFeedbackMessage,
  dropOldSentMessages,
  MAX_SENT_MESSAGE_COUNT,
  summarizeUnsentMessages,
} from '@/lib/feedback/messages';

import { NOW_MS } from '../../support/builders';
import { buildDraft, buildMessage } from '../../support/feedback';

it('omits the diagnostics unless the draft includes them', () => {
  const message = createFeedbackMessage('id', buildDraft(), 'App: Pinward 1.0.0', NOW_MS);

  expect(message.diagnostics).toBeNull();
});

it('gives only the order of magnitude of the pin count in the diagnostics', () => {
  const diagnostics = formatDiagnostics({
    appVersion: '1.0.0',
    modelName: 'Pixel 9',
    osName: 'android',
    osVersion: '16',
    locationAccess: 'precise',
    isSyncEnabled: true,
    pinCount: 2345,
  });

  expect(diagnostics).toMatch(/\nPins: 1,000 or more$/);
});

it('drops the oldest sent message and keeps an older unsent one', () => {
  const sentMessages = range(MAX_SENT_MESSAGE_COUNT + 1).map(() =>
    buildMessage({ status: 'sent' }),
  );
  const failedMessage = buildMessage({ status: 'failed' });

  expect(dropOldSentMessages([...sentMessages, failedMessage])).toEqual([
    ...sentMessages.slice(0, -1),
    failedMessage,
  ]);
});

it('counts the unsent messages by status', () => {
  const statuses = ['queued', 'sent', 'failed', 'queued'] as const;

  expect(summarizeUnsentMessages(statuses.map((status) => buildMessage({ status })))).toBe(
    '1 failed, 2 queued',
  );
});
