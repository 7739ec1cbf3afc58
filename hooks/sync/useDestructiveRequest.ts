import { useStores } from '../useStores';
import { useDescribeSyncError, useSyncMutation } from './useSyncRequests';

type Options = {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest: () => Promise<void>;
};

type DestructiveRequest = { isPending: boolean; confirmAndSend: () => Promise<void> };

/** Asks first, and reports the outcome in a toast. */
export function useDestructiveRequest({
  successMessage,
  sendRequest,
  ...confirmation
}: Options): DestructiveRequest {
  const { dialog, toasts } = useStores();
  const describeError = useDescribeSyncError();
  const { isPending, mutateAsync } = useSyncMutation(sendRequest);

  async function confirmAndSend(): Promise<void> {
    if (!(await dialog.requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    try {
      await mutateAsync();
      toasts.showToast({ message: successMessage });
    } catch (error) {
      toasts.showToast({ message: describeError(error), tone: 'error' });
    }
  }

  return { isPending, confirmAndSend };
}
