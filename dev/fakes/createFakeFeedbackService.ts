import type { FeedbackRequest } from '@/services/api/generated';
import type { FeedbackService } from '@/services/feedback/FeedbackService';
import type { UploadFile } from '@/services/screenshots/ScreenshotService';
import type { CrashReport } from '@/types/feedback';

export type FakeFeedbackService = FeedbackService & {
  /** Every attempt, including the rejected ones. */
  feedbackRequests: (FeedbackRequest & { screenshot: UploadFile | null })[];
  crashReports: CrashReport[];
  /** Makes each call reject with `error`; null ends the failure. */
  setFailure(error: Error | null): void;
};

export function createFakeFeedbackService(): FakeFeedbackService {
  const feedbackRequests: FakeFeedbackService['feedbackRequests'] = [];
  const crashReports: CrashReport[] = [];
  let failure: Error | null = null;
  return {
    feedbackRequests,
    crashReports,
    setFailure(error) {
      failure = error;
    },
    async sendFeedback(request, screenshot) {
      feedbackRequests.push({ ...request, screenshot });
      if (failure) throw failure;
    },
    async sendCrashReport(report) {
      crashReports.push(report);
      if (failure) throw failure;
    },
  };
}
