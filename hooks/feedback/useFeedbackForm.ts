import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { formatDiagnostics } from '@/lib/feedback/diagnostics';
import { type DraftErrors, EMPTY_DRAFT, hasNewContent, validateDraft } from '@/lib/feedback/draft';
import { createFeedbackMessage } from '@/lib/feedback/messages';
import { describeWriteError } from '@/lib/pins/errors';
import type { FeedbackDraft, FeedbackMessage } from '@/types/feedback';

import { useLocationAccess } from '../location/useLocation';
import { usePins } from '../pins/usePins';
import { useIsSyncEnabled } from '../sync/useSyncProgress';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export type FeedbackForm = {
  draft: FeedbackDraft;
  /** Null until the first submit. */
  errors: DraftErrors | null;
  /** Shown beside the submit button, since a field's error may be scrolled out of view. */
  submitError: string | null;
  diagnostics: string;
  hasUnsavedInput: boolean;
  isSubmitting: boolean;
  isQueued: boolean;
  updateDraft: (changes: Partial<FeedbackDraft>) => void;
  submitDraft: () => void;
};

/** With a `failedMessage`, the form starts from it and the submitted message replaces it. */
export function useFeedbackForm(failedMessage: FeedbackMessage | undefined): FeedbackForm {
  const { device, haptics } = useServices();
  const { feedback } = useStores();
  const initialDraft = failedMessage ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState<FeedbackDraft>(initialDraft);
  const [messageId] = useState(() => device.createUuid());
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = validateDraft(draft);
  const isValid = errors.text === null && errors.replyTo === null;
  const diagnostics = formatDiagnostics({
    ...device,
    locationAccess: useLocationAccess(),
    isSyncEnabled: useIsSyncEnabled(),
    pinCount: usePins().length,
  });

  const { error, isPending, isSuccess, mutate } = useMutation({
    mutationFn: (message: FeedbackMessage) => feedback.queueMessage(message, failedMessage?.id),
    onSuccess: () => haptics.playHaptic('success'),
  });

  return {
    draft,
    diagnostics,
    errors: wasSubmitted ? errors : null,
    submitError:
      wasSubmitted && !isValid ? 'Check the marked fields.' : error && describeWriteError(error),
    hasUnsavedInput: !isSuccess && hasNewContent(draft, initialDraft),
    isSubmitting: isPending,
    isQueued: isSuccess,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    submitDraft() {
      setWasSubmitted(true);
      if (isValid) mutate(createFeedbackMessage(messageId, draft, diagnostics, Date.now()));
    },
  };
}
