export type ShareService = {
  /** Opens the system share sheet. Resolving does not mean that the message was sent. */
  shareText(message: string): Promise<void>;
};
