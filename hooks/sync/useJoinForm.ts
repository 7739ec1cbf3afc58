import { useEffect, useEffectEvent, useState } from 'react';

import { formatCode, normalizeCode, validateCode } from '@/lib/sync/codes';
import { describeOldCollection } from '@/lib/sync/status';
import type { CodeKind } from '@/types/sync';

import { useDiscardGuard } from '../useConfirmDiscard';
import { useStores } from '../useStores';
import { useDescribeSyncError, useSyncMutation } from './useSyncRequests';

type JoinForm = {
  text: string;
  error: string | null;
  isPending: boolean;
  changeText: (text: string) => void;
  submitCode: () => void;
};

export function useJoinForm(kind: CodeKind, initialCode: string, onJoined: () => void): JoinForm {
  const { sync, toasts } = useStores();
  const describeError = useDescribeSyncError();
  const { data, isPending, mutate } = useSyncMutation(sync.joinCollection);
  const [text, setText] = useState(formatCode(initialCode));
  const [error, setError] = useState<string | null>(null);
  const code = normalizeCode(text);
  const handleJoined = useEffectEvent(onJoined);

  useDiscardGuard(code !== '' && code !== initialCode && !data);
  // An effect, so that the discard guard is off before `onJoined` leaves the screen.
  useEffect(() => {
    if (!data) return;
    toasts.showToast({ message: 'This device is linked', detail: describeOldCollection(data) });
    handleJoined();
  }, [data, toasts]);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitCode(): void {
    const validationError = validateCode(text, kind);
    setError(validationError);
    if (!validationError) mutate(code, { onError: (failure) => setError(describeError(failure)) });
  }

  return { text, error, isPending, changeText, submitCode };
}
