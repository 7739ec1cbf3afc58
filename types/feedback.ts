export const FEEDBACK_CATEGORIES = ['feature', 'support', 'bug'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

/** `sent`: the server stored the message. `failed`: the server refused it. */
export const FEEDBACK_STATUSES = ['queued', 'sent', 'failed'] as const;
export type FeedbackStatus = (typeof FEEDBACK_STATUSES)[number];

/** The form's values. An empty `replyTo` asks for no reply. */
export type FeedbackDraft = {
  category: FeedbackCategory;
  text: string;
  replyTo: string;
  includeDiagnostics: boolean;
  screenshotFileName: string | null;
};

export type FeedbackMessage = FeedbackDraft & {
  id: string;
  /** The text that the form previewed; null unless `includeDiagnostics` is true. */
  diagnostics: string | null;
  status: FeedbackStatus;
  createdAt: string;
};

export type PickedImage = { uri: string; mimeType: string | null; byteCount: number };

export type CrashReport = {
  appVersion: string;
  platform: string;
  errorName: string;
  stack: string;
};
