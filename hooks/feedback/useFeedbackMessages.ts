import { useStore } from 'zustand';

import type { FeedbackMessage } from '@/types/feedback';

import { useStores } from '../useStores';

/** Latest first. */
export function useFeedbackMessages(): readonly FeedbackMessage[] {
  return useStore(useStores().feedback, (state) => state.messages);
}
