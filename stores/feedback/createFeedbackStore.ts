import { difference, noop } from 'es-toolkit';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { dropOldSentMessages, selectMessagesByStatus } from '@/lib/feedback/messages';
import { timestampSchema } from '@/lib/schemas';
import type { Services } from '@/services/Services';
import { FEEDBACK_CATEGORIES, FEEDBACK_STATUSES, type FeedbackMessage } from '@/types/feedback';
import type { Unsubscribe } from '@/types/subscription';

import type { EnvironmentStore } from '../createEnvironmentStore';
import type { ProfileStore } from '../createProfileStore';
import { createPersistedStore } from '../persistence/createPersistedStore';
import type { ReadableStore } from '../ReadableStore';
import { getDeliveryStatus, watchQueue } from './delivery';

/** `messages` is ordered latest first. */
type FeedbackState = { messages: FeedbackMessage[] };

export type FeedbackStore = ReadableStore<FeedbackState> & {
  load(): Promise<void>;
  /** A repeated id is queued once. `replacedId` is the failed message that was edited. */
  queueMessage(message: FeedbackMessage, replacedId?: string): Promise<void>;
  deleteMessage(message: FeedbackMessage): Promise<void>;
  startDelivery(): Unsubscribe;
};

const messageSchema = z.object({
  id: z.string(),
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z.string(),
  replyTo: z.string(),
  includeDiagnostics: z.boolean(),
  diagnostics: z.string().nullable(),
  screenshotFileName: z.string().nullable(),
  status: z.enum(FEEDBACK_STATUSES),
  createdAt: timestampSchema,
});

export function createFeedbackStore(
  { feedback, screenshots, storage }: Pick<Services, 'feedback' | 'screenshots' | 'storage'>,
  profile: ProfileStore,
  environment: EnvironmentStore,
): FeedbackStore {
  const store = createPersistedStore<FeedbackState>({
    storage,
    key: STORAGE_KEYS.feedback,
    schema: z.object({ messages: z.array(messageSchema) }),
    initialState: { messages: [] },
  });

  async function deleteScreenshot({ screenshotFileName }: FeedbackMessage): Promise<void> {
    // After a failure, the next launch deletes the file as unused.
    if (screenshotFileName) await screenshots.deleteFile(screenshotFileName).catch(noop);
  }

  async function deleteUnusedScreenshots(): Promise<void> {
    const unsentMessages = store.getState().messages.filter(({ status }) => status !== 'sent');
    const usedNames = unsentMessages.flatMap((message) => message.screenshotFileName ?? []);
    const unusedNames = difference(await screenshots.listFileNames(), usedNames);
    await Promise.all(unusedNames.map((fileName) => screenshots.deleteFile(fileName)));
  }

  async function sendMessage(message: FeedbackMessage): Promise<void> {
    const { id, category, text, includeDiagnostics, diagnostics, screenshotFileName } = message;
    const { installId } = profile.getState();
    const replyTo = message.replyTo || null;
    await feedback.sendFeedback(
      { id, category, text, includeDiagnostics, diagnostics, installId, replyTo },
      screenshotFileName ? await screenshots.getUploadFile(screenshotFileName) : null,
    );
  }

  async function deliverMessage(message: FeedbackMessage): Promise<void> {
    const status = await getDeliveryStatus(sendMessage(message));
    if (status === 'queued') return;
    await store.update(({ messages }) => ({
      messages: dropOldSentMessages(
        messages.map((other) => (other.id === message.id ? { ...other, status } : other)),
      ),
    }));
    if (status === 'sent') await deleteScreenshot(message);
  }

  return {
    ...store,

    async load() {
      await store.load();
      // An undeleted file must not stop the launch; the next launch tries again.
      await deleteUnusedScreenshots().catch(noop);
    },

    queueMessage: (message, replacedId) =>
      store.update(({ messages }) => ({
        messages: [message, ...messages.filter(({ id }) => id !== message.id && id !== replacedId)],
      })),

    async deleteMessage(message) {
      await store.update(({ messages }) => ({
        messages: messages.filter(({ id }) => id !== message.id),
      }));
      await deleteScreenshot(message);
    },

    startDelivery: () =>
      watchQueue(
        {
          subscribe: store.subscribe,
          getQueuedItems: () =>
            selectMessagesByStatus(store.getState().messages, 'queued').reverse(),
          deliverItem: deliverMessage,
        },
        environment,
      ),
  };
}
