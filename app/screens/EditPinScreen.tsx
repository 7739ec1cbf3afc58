import { type ReactElement, useState } from 'react';

import { DeletedPinNotice } from '@/components/pins/DeletedPinNotice';
import { PinEditor } from '@/components/pins/PinEditor';
import { usePin } from '@/hooks/pins/usePins';

import type { ScreenProps } from '../navigation/routes';

export function EditPinScreen({ navigation, route }: ScreenProps<'EditPin'>): ReactElement {
  // A sync must not replace or remove the form while the user types.
  const [initialPin] = useState(usePin(route.params.pinId));
  return initialPin ? (
    <PinEditor pin={initialPin} onClose={navigation.goBack} />
  ) : (
    <DeletedPinNotice onBack={navigation.goBack} />
  );
}
