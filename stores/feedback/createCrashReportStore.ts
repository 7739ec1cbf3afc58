import { isEqual, noop } from 'es-toolkit';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { buildCrashReport } from '@/lib/feedback/crashReport';
import { combineSubscriptions } from '@/lib/subscriptions';
import { zCrashReport } from '@/services/api/generated/zod.gen';
import type { Services } from '@/services/Services';
import type { CrashReport } from '@/types/feedback';
import type { Unsubscribe } from '@/types/subscription';

import type { EnvironmentStore } from '../createEnvironmentStore';
import { createPersistedStore } from '../persistence/createPersistedStore';
import { getDeliveryStatus, watchQueue } from './delivery';

export const MAX_REPORT_COUNT = 10;

export type CrashReportStore = {
  /** Resolves once the report is stored, so that it outlasts the process. Never rejects. */
  reportError(error: unknown): Promise<void>;
  /** Reports uncaught errors, and delivers the stored reports. */
  startReporting(): Unsubscribe;
};

export function createCrashReportStore(
  services: Pick<Services, 'device' | 'feedback' | 'storage' | 'uncaughtErrors'>,
  environment: EnvironmentStore,
): CrashReportStore {
  const { device, feedback, storage, uncaughtErrors } = services;
  const store = createPersistedStore<{ reports: CrashReport[] }>({
    storage,
    key: STORAGE_KEYS.crashReports,
    schema: z.object({ reports: z.array(zCrashReport) }),
    initialState: { reports: [] },
  });

  async function reportError(error: unknown): Promise<void> {
    const report = buildCrashReport(error, device);
    try {
      await store.update((state) =>
        state.reports.some((other) => isEqual(other, report))
          ? state
          : { reports: [...state.reports, report].slice(-MAX_REPORT_COUNT) },
      );
    } catch {
      // Without working storage, the report gets a single attempt.
      await getDeliveryStatus(feedback.sendCrashReport(report));
    }
  }

  async function deliverReport(report: CrashReport): Promise<void> {
    if ((await getDeliveryStatus(feedback.sendCrashReport(report))) === 'queued') return;
    await store.update(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }

  function startReporting(): Unsubscribe {
    const queue = {
      subscribe: store.subscribe,
      getQueuedItems: () => store.getState().reports,
      deliverItem: deliverReport,
    };
    const subscriptions = [uncaughtErrors.watchErrors(reportError), watchQueue(queue, environment)];
    // After a read error, the stored reports wait for the next launch.
    store.load().catch(noop);
    return combineSubscriptions(subscriptions);
  }

  return { reportError, startReporting };
}
