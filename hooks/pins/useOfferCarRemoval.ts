import { formatParkingAge, selectPreviousCar } from '@/lib/parkedCar';
import type { Pin } from '@/types/pin';

import { useStores } from '../useStores';
import { useDeletePin } from './useDeletePin';

/** The function offers to delete the previous Car pin when `savedPin` is a Car pin. */
export function useOfferCarRemoval(): (savedPin: Pin) => void {
  const { pins, toasts } = useStores();
  const deletePin = useDeletePin();
  return (savedPin) => {
    const previousCar = selectPreviousCar(pins.getState().pins, savedPin);
    if (!previousCar) return;
    toasts.showToast({
      message: 'Remove the previous Car pin?',
      detail: `${previousCar.name}, ${formatParkingAge(previousCar, Date.now())}`,
      actions: [{ label: 'Remove', onPress: () => void deletePin(previousCar) }],
    });
  };
}
