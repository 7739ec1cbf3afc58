import { useEffect, useEffectEvent, useState } from 'react';

import type { PinFormValues } from '@/lib/pins/form';
import type { PinDraft } from '@/types/pin';

import { useConfirmDiscard } from '../useConfirmDiscard';
import { useServices } from '../useServices';

type FormState = { pinId: string; draft: PinDraft; input: Partial<PinFormValues> };

type DraftForm = {
  /** One per draft, so that a repeated Save adds one pin. */
  pinId: string;
  draft: PinDraft;
  values: PinFormValues;
  hasTypedText: boolean;
  changeValues: (changes: Partial<PinFormValues>) => void;
  /** Resolves with whether the form may be discarded. Asks only about typed text. */
  requestDiscard: () => Promise<boolean>;
};

/** The Save Pin form. A link can change `requestedDraft` while the form is open. */
export function useDraftForm(requestedDraft: PinDraft): DraftForm {
  const { device } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const createState = (): FormState => ({
    pinId: device.createUuid(),
    draft: requestedDraft,
    input: {},
  });
  const [{ pinId, draft, input }, setState] = useState(createState);
  const hasTypedText = Boolean(input.name || input.note);

  async function requestDiscard(): Promise<boolean> {
    return !hasTypedText || confirmDiscard();
  }

  const requestReplacement = useEffectEvent(() => {
    void requestDiscard().then((canDiscard) => canDiscard && setState(createState()));
  });
  useEffect(() => {
    if (requestedDraft !== draft) requestReplacement();
  }, [draft, requestedDraft]);

  return {
    pinId,
    draft,
    values: { type: draft.type ?? 'other', name: draft.name ?? '', note: '', ...input },
    hasTypedText,
    changeValues: (changes) =>
      setState((state) => ({ ...state, input: { ...state.input, ...changes } })),
    requestDiscard,
  };
}
