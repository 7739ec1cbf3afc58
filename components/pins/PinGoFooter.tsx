import { type ReactElement, useState } from 'react';

import { useDefaultMode } from '@/hooks/useDefaultMode';
import { selectPinMode } from '@/lib/pins/records';
import type { Pin } from '@/types/pin';
import type { TravelMode } from '@/types/travel';

import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { TravelModePicker } from '../ui/TravelModePicker';

type Props = { pin: Pin; onGo: (mode: TravelMode) => void };

export function PinGoFooter({ pin, onGo }: Props): ReactElement {
  const [defaultMode] = useDefaultMode();
  const [chosenMode, setChosenMode] = useState<TravelMode | null>(null);
  const mode = chosenMode ?? selectPinMode(pin, defaultMode);
  return (
    <ScreenFooter>
      <TravelModePicker value={mode} onChange={setChosenMode} />
      <Button variant="accent" icon="near-me" label="Go" onPress={() => onGo(mode)} />
    </ScreenFooter>
  );
}
