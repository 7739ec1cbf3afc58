import { z } from 'zod';

import {
  MAX_FEEDBACK_LENGTH,
  MAX_SCREENSHOT_MEBIBYTES,
  MIN_FEEDBACK_LENGTH,
  SCREENSHOT_MIME_TYPES,
} from '@/constants/feedback';
import type { FeedbackDraft, PickedImage } from '@/types/feedback';

import { formatCount, getTextLength, sanitizeText } from '../text';

export const EMPTY_DRAFT: FeedbackDraft = {
  category: 'feature',
  text: '',
  replyTo: '',
  includeDiagnostics: false,
  screenshotFileName: null,
};

export type DraftErrors = { text: string | null; replyTo: string | null };

const replyToSchema = z.email().or(z.literal(''));

function validateText(text: string): string | null {
  const length = getTextLength(text);
  if (length < MIN_FEEDBACK_LENGTH) return `Write at least ${MIN_FEEDBACK_LENGTH} characters.`;
  if (length <= MAX_FEEDBACK_LENGTH) return null;
  return `Write at most ${formatCount(MAX_FEEDBACK_LENGTH, 'character')}.`;
}

export function validateDraft({ text, replyTo }: FeedbackDraft): DraftErrors {
  const isReplyToValid = replyToSchema.safeParse(sanitizeText(replyTo)).success;
  return {
    text: validateText(text),
    replyTo: isReplyToValid ? null : 'Enter an address like name@example.com, or leave this empty.',
  };
}

/** The reason why the server would refuse `image`, or null. */
export function validateScreenshot({ mimeType, byteCount }: PickedImage): string | null {
  if (!Object.values(SCREENSHOT_MIME_TYPES).some((supportedType) => supportedType === mimeType)) {
    return 'Choose a PNG, JPEG or WebP image.';
  }
  return byteCount > MAX_SCREENSHOT_MEBIBYTES * 2 ** 20
    ? `Choose an image of up to ${MAX_SCREENSHOT_MEBIBYTES} MB.`
    : null;
}

/** A changed category or switch alone is not worth a question before discarding. */
export function hasNewContent(draft: FeedbackDraft, initialDraft: FeedbackDraft): boolean {
  const fields = ['text', 'replyTo', 'screenshotFileName'] as const;
  return fields.some((field) => draft[field] !== initialDraft[field]);
}
