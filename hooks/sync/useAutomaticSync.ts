import { useEffect, useEffectEvent } from 'react';

import { useStores } from '../useStores';

/** Runs sync while mounted, and tells the user when it turns itself off. */
export function useAutomaticSync(onOpenDevices: () => void): void {
  const { sync, toasts } = useStores();
  const openDevices = useEffectEvent(onOpenDevices);

  useEffect(
    () =>
      sync.settings.subscribe(({ tokenLoss }, previous) => {
        if (!tokenLoss || previous.tokenLoss || !previous.isEnabled) return;
        toasts.showToast({
          message: 'Sync is off on this device',
          detail: 'Your pins are still here.',
          tone: 'info',
          actions: [{ label: 'View', onPress: openDevices }],
        });
      }),
    [sync, toasts],
  );
  useEffect(() => sync.startSyncing(), [sync]);
}
