import { useEffect, useEffectEvent } from 'react';

import { useAcquirePosition } from '@/hooks/location/useAcquirePosition';
import { useSavePin } from '@/hooks/pins/useSavePin';
import { useDefaultMode } from '@/hooks/useDefaultMode';
import { useQuickActionItems } from '@/hooks/useQuickActionItems';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { buildPinEdit } from '@/lib/pins/form';
import { findLivePin, toDestination } from '@/lib/pins/records';
import { PIN_HERE_ACTION_ID, VIEW_PINS_ACTION_ID } from '@/lib/quickActions';
import { SECOND_MS } from '@/lib/time';

import { useRootNavigation } from '../navigation/useRootNavigation';

const PROGRESS_DELAY_MS = 2 * SECOND_MS;
const PROGRESS_TOAST = {
  message: 'Keep Pinward open until it finds your position.',
  tone: 'info',
} as const;

/** Publishes the app icon's quick actions, and performs each invocation once. */
export function useQuickActions(): void {
  const { quickActions } = useServices();
  const { location, pins, toasts } = useStores();
  const navigation = useRootNavigation();
  const [defaultMode] = useDefaultMode();
  const acquirePosition = useAcquirePosition();
  const savePin = useSavePin();
  useQuickActionItems();

  async function saveCurrentPosition(): Promise<void> {
    // The invocation can precede the foreground event, which would refresh the access.
    await location.refreshAccess();
    // A one-time permission has expired by the next launch.
    if (location.getState().access === 'undetermined') await location.requestAccess();
    let progressToastId: number | null = null;
    const progressTimer = setTimeout(() => {
      progressToastId = toasts.showToast(PROGRESS_TOAST);
    }, PROGRESS_DELAY_MS);
    const position = await acquirePosition();
    clearTimeout(progressTimer);
    if (progressToastId !== null) toasts.dismissToast(progressToastId);
    if (!position) return;
    const edit = buildPinEdit({ type: 'other', name: '', note: '' }, position.fix, null);
    const { id: pinId } = await savePin(edit, null);
    toasts.showToast({
      message: 'Pin saved here',
      detail: position.warning,
      tone: 'success',
      actions: [
        { label: 'Undo', onPress: () => pins.deletePins([pinId]).catch(toasts.showWriteError) },
        { label: 'Edit', onPress: () => navigation.navigate('EditPin', { pinId }) },
      ],
    });
  }

  function openPinList(): void {
    navigation.navigate('Tabs', { screen: 'Pins' }, { pop: true });
  }

  function openDirections(pinId: string): void {
    const pin = findLivePin(pins.getState().records, pinId);
    if (pin) {
      navigation.navigate('Directions', { destination: toDestination(pin), mode: defaultMode });
    } else {
      openPinList();
      toasts.showToast({ message: 'That pin has been deleted.', tone: 'info' });
    }
  }

  const performAction = useEffectEvent((actionId: string) => {
    if (actionId === PIN_HERE_ACTION_ID) saveCurrentPosition().catch(toasts.showWriteError);
    else if (actionId === VIEW_PINS_ACTION_ID) openPinList();
    else openDirections(actionId);
  });

  useEffect(
    () => quickActions.watchInvocations((actionId) => performAction(actionId)),
    [quickActions],
  );
}
