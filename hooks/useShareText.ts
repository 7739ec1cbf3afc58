import { useServices } from './useServices';
import { useStores } from './useStores';

/** Opens the share sheet, and reports a failure in a toast. */
export function useShareText(): (message: string) => void {
  const { share } = useServices();
  const { toasts } = useStores();
  return (message) => {
    share
      .shareText(message)
      .catch(() => toasts.showToast({ message: "Couldn't open the share sheet.", tone: 'error' }));
  };
}
