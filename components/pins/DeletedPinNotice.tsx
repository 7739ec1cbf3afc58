import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { StateMessage } from '../ui/StateMessage';

/** Replaces a pin's screen when a sync deletes the pin while it is open. */
export function DeletedPinNotice({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <StateMessage
      illustration={<IconTile icon="map-marker-remove-outline" size={48} />}
      title="This pin has been deleted"
      message="Your other pins are in the Pins list."
    >
      <Button label="Go back" onPress={onBack} />
    </StateMessage>
  );
}
