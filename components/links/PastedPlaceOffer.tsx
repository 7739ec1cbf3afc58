import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatCoordinates } from '@/lib/format/coordinates';
import { MISSING_COORDINATES_TEXT, type PlaceLink } from '@/lib/links/placeLinks';
import type { PinDraft } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { StateMessage } from '../ui/StateMessage';

type Props = PlaceLink & { onSave: (draft: PinDraft) => void };

export function PastedPlaceOffer({ draft, onSave }: Props): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(draft ? 'Found a place to save' : MISSING_COORDINATES_TEXT.title);
  if (!draft) {
    return (
      <StateMessage
        illustration={<IconTile icon="link-variant-off" size={48} />}
        {...MISSING_COORDINATES_TEXT}
      />
    );
  }

  // One row at the top of the list stays above the keyboard on a small phone.
  return (
    <View style={tw`flex-row items-center gap-3 border-b border-border bg-surface px-4 py-2.5`}>
      <IconTile {...PIN_TYPE_STYLES[draft.type ?? 'other']} />
      <View accessible style={tw`flex-1`}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {draft.name ?? 'New place'}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatCoordinates(draft.point)}
        </AppText>
      </View>
      <Button
        isCompact
        icon="map-marker-plus"
        label="Save"
        accessibilityLabel="Save this place"
        onPress={() => {
          Keyboard.dismiss();
          onSave(draft);
        }}
      />
    </View>
  );
}
