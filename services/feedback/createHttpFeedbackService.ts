import { MINUTE_MS } from '@/lib/time';

import type { ApiClient } from '../api/createApiClient';
import * as api from '../api/generated';
import { formDataBodySerializer } from '../api/generated/client';
import { zFeedbackReceipt } from '../api/generated/zod.gen';
import type { UploadFile } from '../screenshots/ScreenshotService';
import type { FeedbackService } from './FeedbackService';

// The default timeout is too short for several megabytes on a mobile uplink.
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function createHttpFeedbackService(client: ApiClient): FeedbackService {
  function uploadFeedback(
    request: api.FeedbackRequest,
    file: UploadFile,
  ): Promise<{ data: unknown }> {
    // React Native's FormData takes a `{ uri, name, type }` object where the DOM types take a Blob.
    const screenshot = file as Blob;
    return api.sendFeedbackWithScreenshot({
      client,
      body: { ...request, screenshot },
      timeout: UPLOAD_TIMEOUT_MS,
      // The generated serializer would encode that object as JSON.
      bodySerializer: () => {
        const form = formDataBodySerializer.bodySerializer(request);
        form.append('screenshot', screenshot);
        return form;
      },
    });
  }

  return {
    async sendFeedback(request, screenshot) {
      const { data } = await (screenshot
        ? uploadFeedback(request, screenshot)
        : api.sendFeedback({ client, body: request }));
      // A captive portal answers any request with status 200.
      zFeedbackReceipt.parse(data);
    },

    async sendCrashReport(report) {
      await api.sendCrashReport({ client, body: report });
    },
  };
}
