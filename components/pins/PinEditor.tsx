import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { useAddress } from '@/hooks/pins/useAddresses';
import { useDiscardGuard } from '@/hooks/useConfirmDiscard';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { isSamePoint, toPoint } from '@/lib/geo';
import { describeWriteError } from '@/lib/pins/errors';
import {
  buildPinEdit,
  diffPinEdits,
  isPinFormValid,
  type PinFormValues,
  updateDefaultName,
} from '@/lib/pins/form';
import { buildDefaultName } from '@/lib/pins/records';
import type { Pin } from '@/types/pin';

import { Button } from '../ui/Button';
import { InlineMessage } from '../ui/InlineMessage';
import { ScrollScreen } from '../ui/ScrollScreen';
import { PinForm } from './PinForm';
import { PinPositionEditor } from './PinPositionEditor';
import { PositionSummary } from './PositionSummary';

type Props = {
  /** The pin as it was when editing began. */
  pin: Pin;
  onClose: () => void;
};

export function PinEditor({ pin, onClose }: Props): ReactElement {
  const { haptics, MapView } = useServices();
  const { addresses, pins } = useStores();
  const [input, setInput] = useState<Partial<PinFormValues>>({});
  const [point, setPoint] = useState(toPoint(pin));
  const lookup = useAddress(point);
  const addressResult =
    isSamePoint(point, pin) && pin.address
      ? { ...lookup, address: pin.address, isLoading: false }
      : lookup;
  const name = updateDefaultName(pin, input.type ?? pin.type, point, lookup.street);
  const values = { type: pin.type, name, note: pin.note, ...input };
  const changes = diffPinEdits(pin, buildPinEdit(values, point, lookup.street));
  const hasChanges = Object.keys(changes).length > 0;

  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn() {
      if (!hasChanges) return;
      // If another device has deleted the pin, this later edit wins.
      await pins.restorePins([pin]);
      await pins.editPin(pin.id, changes);
      if (!isSamePoint(point, pin)) void addresses.fillPinAddress({ ...pin, ...point });
      haptics.playHaptic('success');
    },
  });

  useDiscardGuard(hasChanges && !isSuccess);
  // Closing after the render lets the guard above switch off first.
  useEffect(() => {
    if (isSuccess) onClose();
  }, [isSuccess, onClose]);

  return (
    <ScrollScreen
      title="Edit pin"
      onBack={onClose}
      footer={
        <>
          {error ? <InlineMessage tone="error" message={describeWriteError(error)} /> : null}
          <Button
            label="Save"
            isBusy={isPending}
            isDisabled={!isPinFormValid(values)}
            onPress={mutate}
          />
        </>
      }
    >
      {MapView ? (
        <PinPositionEditor point={point} pinType={values.type} onChange={setPoint} />
      ) : null}
      <PositionSummary point={point} addressResult={addressResult} />
      <PinForm
        values={values}
        defaultName={buildDefaultName(values.type, point, lookup.street)}
        onChange={(nextInput) => setInput({ ...input, ...nextInput })}
      />
    </ScrollScreen>
  );
}
