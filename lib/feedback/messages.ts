import type { FeedbackDraft, FeedbackMessage, FeedbackStatus } from '@/types/feedback';

import { sanitizeText } from '../text';
import { toTimestamp } from '../time';

export const MAX_SENT_MESSAGE_COUNT = 20;

export function createFeedbackMessage(
  id: string,
  draft: FeedbackDraft,
  diagnostics: string,
  nowMs: number,
): FeedbackMessage {
  return {
    ...draft,
    id,
    text: sanitizeText(draft.text),
    replyTo: sanitizeText(draft.replyTo),
    diagnostics: draft.includeDiagnostics ? diagnostics : null,
    status: 'queued',
    createdAt: toTimestamp(nowMs),
  };
}

export function selectMessagesByStatus(
  messages: readonly FeedbackMessage[],
  status: FeedbackStatus,
): FeedbackMessage[] {
  return messages.filter((message) => message.status === status);
}

/** `messages` is ordered latest first. An unsent message is never dropped. */
export function dropOldSentMessages(messages: readonly FeedbackMessage[]): FeedbackMessage[] {
  const oldMessages = selectMessagesByStatus(messages, 'sent').slice(MAX_SENT_MESSAGE_COUNT);
  return messages.filter((message) => !oldMessages.includes(message));
}

/** "1 failed, 2 queued"; empty when every message is sent. */
export function summarizeUnsentMessages(messages: readonly FeedbackMessage[]): string {
  return (['failed', 'queued'] as const)
    .flatMap((status) => {
      const messageCount = selectMessagesByStatus(messages, status).length;
      return messageCount > 0 ? `${messageCount} ${status}` : [];
    })
    .join(', ');
}
