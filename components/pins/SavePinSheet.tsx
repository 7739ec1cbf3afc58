import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { PIN_TYPE_LABELS } from '@/constants/labels';
import { useAddress } from '@/hooks/pins/useAddresses';
import { useDraftFix } from '@/hooks/pins/useDraftFix';
import { useDraftForm } from '@/hooks/pins/useDraftForm';
import { useSavePin } from '@/hooks/pins/useSavePin';
import { useStores } from '@/hooks/useStores';
import { describeWriteError } from '@/lib/pins/errors';
import { buildPinEdit, isPinFormValid } from '@/lib/pins/form';
import { buildDefaultName } from '@/lib/pins/records';
import type { Point } from '@/types/geo';
import type { MapMarker } from '@/types/map';
import type { Pin, PinDraft } from '@/types/pin';

import { Button } from '../ui/Button';
import { InlineMessage } from '../ui/InlineMessage';
import { Sheet } from '../ui/Sheet';
import { MissingFixNotice } from './MissingFixNotice';
import { PinForm } from './PinForm';
import { PositionSummary } from './PositionSummary';

type Props = {
  draft: PinDraft;
  /** Reports the marker that previews the pin on the map. */
  onMarkerChange: (marker: MapMarker | null) => void;
  onHeightChange: (height: number) => void;
  onSaved: (pin: Pin) => void;
  onClose: () => void;
};

export function SavePinSheet({
  draft: requestedDraft,
  onMarkerChange,
  onHeightChange,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { toasts } = useStores();
  const savePin = useSavePin();
  const { pinId, draft, values, hasTypedText, changeValues, requestDiscard } =
    useDraftForm(requestedDraft);

  const draftFix = useDraftFix();
  const locatedFix = !draft.point && draftFix.status === 'located' ? draftFix : null;
  const point = draft.point ?? locatedFix?.fix ?? null;
  const addressResult = useAddress(point);
  const { address, street } = addressResult;

  const { mutate, isPending, error } = useMutation({
    mutationFn: (savedPoint: Point) =>
      savePin(buildPinEdit(values, savedPoint, street), address, pinId),
  });

  useEffect(() => {
    if (!point) return;
    onMarkerChange({ kind: 'pin', id: 'draft', label: 'New pin', pinType: values.type, point });
    return () => onMarkerChange(null);
  }, [onMarkerChange, point, values.type]);

  async function requestClose(): Promise<boolean> {
    const canClose = await requestDiscard();
    if (canClose) onClose();
    return canClose;
  }

  async function pickOnMap(): Promise<void> {
    if (await requestClose()) {
      toasts.showToast({ message: 'Touch and hold the map where you are.', tone: 'info' });
    }
  }

  return (
    <Sheet
      title="Save pin"
      isBackdropDimmed={false}
      canDragToClose={!hasTypedText}
      onClose={requestClose}
      onContentHeightChange={onHeightChange}
      footer={
        <>
          {error ? <InlineMessage tone="error" message={describeWriteError(error)} /> : null}
          <Button
            label="Save"
            isBusy={isPending}
            isDisabled={!point || !isPinFormValid(values)}
            onPress={() => point && mutate(point, { onSuccess: onSaved })}
          />
        </>
      }
    >
      {point ? (
        <PositionSummary
          point={point}
          addressResult={addressResult}
          accuracyMeters={locatedFix?.fix.accuracyMeters}
          warning={locatedFix?.warning}
        />
      ) : (
        <MissingFixNotice draftFix={draftFix} onPickOnMap={pickOnMap} />
      )}
      <PinForm
        key={pinId}
        isInSheet
        values={values}
        defaultName={
          point ? buildDefaultName(values.type, point, street) : PIN_TYPE_LABELS[values.type]
        }
        onChange={changeValues}
      />
    </Sheet>
  );
}
