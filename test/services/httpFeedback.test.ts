import type { InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '@/services/api/createApiClient';
import type { FeedbackRequest } from '@/services/api/generated';
import {
  createHttpFeedbackService,
  UPLOAD_TIMEOUT_MS,
} from '@/services/feedback/createHttpFeedbackService';

const REQUEST: FeedbackRequest = {
  id: crypto.randomUUID(),
  installId: crypto.randomUUID(),
  category: 'bug',
  text: 'The map stays blank.',
  includeDiagnostics: false,
  replyTo: null,
};

function createService(data: unknown = { id: REQUEST.id }) {
  const client = createApiClient('https://api.example');
  const requests: InternalAxiosRequestConfig[] = [];
  client.instance.defaults.adapter = async (config) => {
    requests.push(config);
    return { config, data, status: 200, statusText: 'OK', headers: {} };
  };
  return { service: createHttpFeedbackService(client), requests };
}

it('posts a message without a screenshot as JSON', async () => {
  const { service, requests } = createService();

  await service.sendFeedback(REQUEST, null);

  expect(requests).toMatchObject([
    { url: 'https://api.example/feedback', data: JSON.stringify(REQUEST) },
  ]);
});

it("appends a screenshot as React Native's file object, and omits null fields", async () => {
  const { service, requests } = createService();
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const screenshot = { uri: 'file:///documents/a.png', name: 'a.png', type: 'image/png' };

  await service.sendFeedback(REQUEST, screenshot);

  expect(requests).toMatchObject([
    { url: 'https://api.example/feedback/with-screenshot', timeout: UPLOAD_TIMEOUT_MS },
  ]);
  expect(Object.fromEntries(appendPart.mock.calls)).toEqual({
    ...REQUEST,
    includeDiagnostics: 'false',
    replyTo: undefined,
    screenshot,
  });
});

it("rejects a captive portal's page", async () => {
  const { service } = createService('<html>Hotel Wi-Fi</html>');

  await expect(service.sendFeedback(REQUEST, null)).rejects.toThrow('expected object');
});

it('posts a crash report', async () => {
  const { service, requests } = createService('');
  const report = { appVersion: '1.0.0', platform: 'ios 26.2', errorName: 'TypeError', stack: '' };

  await service.sendCrashReport(report);

  expect(requests).toMatchObject([
    { url: 'https://api.example/crash-reports', data: JSON.stringify(report) },
  ]);
});
