import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocationAccess } from '@/hooks/location/useLocation';
import { useQuickNavSlot } from '@/hooks/settings/useQuickNavSlot';
import { useTheme } from '@/hooks/useTheme';
import { canLocate } from '@/lib/locationAccess';
import { buildFailureReadout } from '@/lib/quickNav/readout';
import { toSlotDestination } from '@/lib/quickNav/slots';
import type { Destination } from '@/types/destination';
import { QUICK_NAV_SLOTS, type QuickNavSlot } from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

import { QuickNavButton } from './QuickNavButton';
import { SlotEtaButton } from './SlotEtaButton';
import { UnsetSlotButton } from './UnsetSlotButton';

export type QuickNavBarProps = {
  onSetSlot: (slot: QuickNavSlot) => void;
  onGo: (destination: Destination, mode: TravelMode) => void;
};

function SlotButton({
  slot,
  onSetSlot,
  onGo,
}: QuickNavBarProps & { slot: QuickNavSlot }): ReactElement {
  const { setting, pin } = useQuickNavSlot(slot);
  const access = useLocationAccess();
  if (!canLocate(access)) {
    return <QuickNavButton slot={slot} readout={buildFailureReadout('no_location')} />;
  }
  if (!setting) return <UnsetSlotButton slot={slot} onPress={() => onSetSlot(slot)} />;
  return <SlotEtaButton slot={slot} destination={toSlotDestination(setting, pin)} onGo={onGo} />;
}

export function QuickNavBar(props: QuickNavBarProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row border-b border-border`}>
      {QUICK_NAV_SLOTS.map((slot, index) => (
        <View key={slot} style={tw.style('flex-1', index > 0 && 'border-l border-border')}>
          <SlotButton slot={slot} {...props} />
        </View>
      ))}
    </View>
  );
}
