import { range } from 'es-toolkit';

import { HOUR_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';
import { MAX_REPORT_COUNT } from '@/stores/feedback/createCrashReportStore';

import { launchQueues } from './launchQueues';

/** Resolves with the reports that the next launch sends. */
async function crashOffline(errors: Error[]) {
  const { services, stores, stopApp } = await launchQueues();
  services.connectivity.setOnline(false);
  await Promise.all(errors.map(stores.crashReports.reportError));
  stopApp();
  services.connectivity.setOnline(true);
  await launchQueues(services);
  return services.feedback.crashReports;
}

it('sends an uncaught error once', async () => {
  const { services } = await launchQueues();

  services.uncaughtErrors.emitError(new RangeError());
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.feedback.crashReports).toMatchObject([{ errorName: 'RangeError' }]);
});

it('sends a repeated offline crash once at the next launch', async () => {
  const error = new TypeError();

  expect(await crashOffline([error, error])).toMatchObject([{ errorName: 'TypeError' }]);
});

it('bounds the stored reports', async () => {
  const errors = range(MAX_REPORT_COUNT + 1).map((index) =>
    Object.assign(new Error(), { name: `Error${index}` }),
  );

  expect(await crashOffline(errors)).toHaveLength(MAX_REPORT_COUNT);
});

it('drops a report that the server refuses', async () => {
  const { services, stores } = await launchQueues();
  services.feedback.setFailure(new ApiError('http', 422));

  await stores.crashReports.reportError(new Error());
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(services.feedback.crashReports).toHaveLength(1);
});

it('sends a report that cannot be stored', async () => {
  const { services, stores } = await launchQueues();
  services.storage.setFailure('write');

  await stores.crashReports.reportError(new Error());

  expect(services.feedback.crashReports).toHaveLength(1);
});
