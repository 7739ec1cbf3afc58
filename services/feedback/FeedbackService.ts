import type { CrashReport } from '@/types/feedback';

import type { FeedbackRequest } from '../api/generated';
import type { UploadFile } from '../screenshots/ScreenshotService';

export type FeedbackService = {
  /** Resolves once the server has stored the message. A repeated `request.id` is stored once. */
  sendFeedback(request: FeedbackRequest, screenshot: UploadFile | null): Promise<void>;
  sendCrashReport(report: CrashReport): Promise<void>;
};
