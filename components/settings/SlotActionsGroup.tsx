import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { useSlotDescription } from '@/hooks/settings/useQuickNavSlot';
import type { SlotActions } from '@/hooks/settings/useSlotActions';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';
import type { QuickNavSlot } from '@/types/quickNav';

import { LocationBanner } from '../map/LocationBanner';
import { SLOT_ICONS } from '../quickNav/slotIcons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

type Props = { slot: QuickNavSlot; actions: SlotActions };

export function SlotActionsGroup({ slot, actions }: Props): ReactElement {
  const { isLocating, assignCurrentLocation, clearSlot } = actions;
  const { colors, tw } = useTheme();
  const hasAccess = canLocate(useLocationAccess());
  const description = useSlotDescription(slot);
  const label = QUICK_NAV_LABELS[slot];
  return (
    <View style={tw`gap-3`}>
      <LocationBanner />
      {description !== null && (
        <ListGroup>
          <ListRow icon={SLOT_ICONS[slot]} label={description} description={`Your ${label} now`} />
          <ListRow
            isDestructive
            icon="close"
            label={`Clear ${label}`}
            accessory={null}
            onPress={clearSlot}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="crosshairs-gps"
          iconColor="pinTypeCar"
          label={isLocating ? 'Finding your position…' : 'Use current location'}
          accessory={isLocating ? <ActivityIndicator color={colors.text} /> : undefined}
          isDisabled={!hasAccess}
          onPress={isLocating ? undefined : assignCurrentLocation}
        />
      </ListGroup>
    </View>
  );
}
