import type { ReactElement } from 'react';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { useSlotDescription } from '@/hooks/settings/useQuickNavSlot';
import { useDefaultMode } from '@/hooks/useDefaultMode';
import { QUICK_NAV_SLOTS, type QuickNavSlot } from '@/types/quickNav';

import { SLOT_ICONS } from '../quickNav/slotIcons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TravelModePicker } from '../ui/TravelModePicker';
import { ControlRow } from './ControlRow';

type Props = { onOpenSlot: (slot: QuickNavSlot) => void };

function SlotRow({ slot, onOpenSlot }: Props & { slot: QuickNavSlot }): ReactElement {
  return (
    <ListRow
      icon={SLOT_ICONS[slot]}
      label={QUICK_NAV_LABELS[slot]}
      value={useSlotDescription(slot) ?? 'Not set'}
      onPress={() => onOpenSlot(slot)}
    />
  );
}

export function ShortcutsGroup({ onOpenSlot }: Props): ReactElement {
  const [defaultMode, setDefaultMode] = useDefaultMode();
  return (
    <ListGroup title="Shortcuts">
      {QUICK_NAV_SLOTS.map((slot) => (
        <SlotRow key={slot} slot={slot} onOpenSlot={onOpenSlot} />
      ))}
      <ControlRow label="Default travel mode">
        <TravelModePicker value={defaultMode} onChange={setDefaultMode} />
      </ControlRow>
    </ListGroup>
  );
}
