import { EMPTY_DRAFT } from '@/lib/feedback/draft';
import { createFeedbackMessage } from '@/lib/feedback/messages';
import type { FeedbackDraft, FeedbackMessage } from '@/types/feedback';

import { NOW_MS } from './builders';

export function buildDraft(overrides: Partial<FeedbackDraft> = {}): FeedbackDraft {
  return { ...EMPTY_DRAFT, category: 'bug', text: 'The map stays blank.', ...overrides };
}

export function buildMessage(overrides: Partial<FeedbackMessage> = {}): FeedbackMessage {
  return { ...createFeedbackMessage(crypto.randomUUID(), buildDraft(), '', NOW_MS), ...overrides };
}
