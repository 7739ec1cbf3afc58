import type { FeedbackCategory } from '@/types/feedback';

/** The server applies the same limits. Lengths count Unicode code points after trimming. */
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_SCREENSHOT_MEBIBYTES = 10;

/** The image types that the server decodes, by file extension. */
export const SCREENSHOT_MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
};

export const FEEDBACK_CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  feature: 'Feature request',
  support: 'Support',
  bug: 'Bug',
};
