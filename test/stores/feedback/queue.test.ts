import { delay } from 'es-toolkit';

import { SAMPLE_IMAGE } from '@/dev/fakes/createFakeScreenshotService';
import { HOUR_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';
import type { Stores } from '@/stores/createStores';

import { buildMessage } from '../../support/feedback';
import { launchQueues } from './launchQueues';

const NETWORK_ERROR = new ApiError('network');

async function queueWithFailure(error: Error | null) {
  const app = await launchQueues();
  const screenshotFileName = await app.services.screenshots.saveImage(SAMPLE_IMAGE);
  const message = buildMessage({ screenshotFileName });
  app.services.feedback.setFailure(error);
  await app.stores.feedback.queueMessage(message);
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, message, screenshotFileName, requests: app.services.feedback.feedbackRequests };
}

function getStatuses({ feedback }: Stores) {
  return feedback.getState().messages.map(({ status }) => status);
}

it.each([
  [null, 'sent'],
  [NETWORK_ERROR, 'queued'],
  [new ApiError('timeout'), 'queued'],
  [new ApiError('http', 408), 'queued'],
  [new ApiError('http', 429), 'queued'],
  [new ApiError('http', 500), 'queued'],
  [new Error('Invalid receipt'), 'queued'],
  [new ApiError('http', 413), 'failed'],
  [new ApiError('http', 422), 'failed'],
])('after the error %p the status is %s', async (error, expectedStatus) => {
  const { stores } = await queueWithFailure(error);

  expect(getStatuses(stores)).toEqual([expectedStatus]);
});

describe('a retry', () => {
  it.each([
    { elapsedMs: 1999, expectedCount: 1 },
    { elapsedMs: 2000, expectedCount: 2 },
    { elapsedMs: 5999, expectedCount: 2 },
    { elapsedMs: 6000, expectedCount: 3 },
  ])(
    'backs off to $expectedCount attempts in $elapsedMs ms',
    async ({ elapsedMs, expectedCount }) => {
      const { requests } = await queueWithFailure(NETWORK_ERROR);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(requests).toHaveLength(expectedCount);
    },
  );

  it('does not happen for a failed message', async () => {
    const { requests } = await queueWithFailure(new ApiError('http', 422));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(requests).toHaveLength(1);
  });

  it('waits for the foreground', async () => {
    const { services, requests } = await queueWithFailure(NETWORK_ERROR);
    services.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    services.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(requests).toHaveLength(2);
  });

  it('has the same id and screenshot after a restart', async () => {
    const { services, stopApp, message, requests } = await queueWithFailure(NETWORK_ERROR);
    stopApp();

    await launchQueues(services);

    const expectedRequest = { id: message.id, screenshot: { name: message.screenshotFileName } };
    expect(requests).toMatchObject([expectedRequest, expectedRequest]);
  });

  it('sends the text alone when the screenshot file is missing', async () => {
    const { services, screenshotFileName, requests } = await queueWithFailure(NETWORK_ERROR);
    await services.screenshots.deleteFile(screenshotFileName);

    await jest.advanceTimersToNextTimerAsync();

    expect(requests[1]).toMatchObject({ screenshot: null });
  });
});

it('sends once when the connection flaps during the request', async () => {
  const { services, stores } = await launchQueues();
  const sendFeedback = jest.spyOn(services.feedback, 'sendFeedback').mockReturnValue(delay(1000));
  await stores.feedback.queueMessage(buildMessage());
  await jest.advanceTimersByTimeAsync(500);

  services.connectivity.setOnline(false);
  services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

it('sends a later message while an earlier one stays queued', async () => {
  const { services, stores } = await queueWithFailure(NETWORK_ERROR);
  services.feedback.setFailure(null);
  jest.spyOn(services.feedback, 'sendFeedback').mockRejectedValueOnce(NETWORK_ERROR);

  await stores.feedback.queueMessage(buildMessage());
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(stores)).toEqual(['sent', 'queued']);
});

it('queues a message once when it is submitted twice', async () => {
  const { stores, message } = await queueWithFailure(NETWORK_ERROR);

  await stores.feedback.queueMessage(message);

  expect(getStatuses(stores)).toEqual(['queued']);
});

describe('a screenshot file is deleted', () => {
  it('once its message is sent', async () => {
    const { services } = await queueWithFailure(null);

    expect(await services.screenshots.listFileNames()).toEqual([]);
  });

  it('with its message', async () => {
    const { services, stores, message } = await queueWithFailure(NETWORK_ERROR);

    await stores.feedback.deleteMessage(message);

    expect(await services.screenshots.listFileNames()).toEqual([]);
  });

  it('at launch when no message uses it', async () => {
    const { services, stopApp, screenshotFileName } = await queueWithFailure(NETWORK_ERROR);
    await services.screenshots.saveImage(SAMPLE_IMAGE);
    stopApp();

    await launchQueues(services);

    expect(await services.screenshots.listFileNames()).toEqual([screenshotFileName]);
  });
});
