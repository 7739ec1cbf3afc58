import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCoordinates } from '@/lib/format/coordinates';
import { MISSING_COORDINATES_TEXT, type PlaceLink } from '@/lib/links/placeLinks';
import type { PinDraft } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { StateMessage } from '../ui/StateMessage';

type Props = PlaceLink & { onSave: (draft: PinDraft) => void };

export function PastedPlaceOffer({ draft, onSave }: Props): ReactElement {
  useAnnouncement(draft ? 'Found a place to save' : MISSING_COORDINATES_TEXT.title);
  if (!draft) {
    return (
      <StateMessage
        illustration={<IconTile icon="link-variant-off" size={48} />}
        {...MISSING_COORDINATES_TEXT}
      />
    );
  }

  return (
    <StateMessage
      illustration={<IconTile {...PIN_TYPE_STYLES[draft.type ?? 'other']} size={48} />}
      title={draft.name ?? 'New place'}
      message={formatCoordinates(draft.point)}
    >
      <Button
        icon="map-marker-plus"
        label="Save this place"
        onPress={() => {
          Keyboard.dismiss();
          onSave(draft);
        }}
      />
    </StateMessage>
  );
}
