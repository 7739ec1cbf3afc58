import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePreference } from '@/hooks/usePreference';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { PIN_SORT_ORDERS, type PinSortOrder } from '@/types/preferences';

import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Icon, type IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const SORT_OPTIONS: Record<PinSortOrder, { label: string; icon: IconName }> = {
  distance: { label: 'Nearest', icon: 'map-marker-distance' },
  recent: { label: 'Recent', icon: 'history' },
  name: { label: 'Name', icon: 'sort-alphabetical-ascending' },
};

export function PinSortButton(): ReactElement {
  const { tw } = useTheme();
  const [sortOrder, setSortOrder] = usePreference('pinSortOrder');
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const hasFix = useStore(useStores().location, ({ fix }) => fix !== null);
  const { label } = SORT_OPTIONS[sortOrder === 'distance' && !hasFix ? 'recent' : sortOrder];
  return (
    <>
      <Touchable
        aria-label={`Sort: ${label}`}
        onPress={() => setIsOpen(true)}
        style={tw`flex-row items-center gap-1.5 rounded-control border border-border bg-surface px-3`}
      >
        <Icon name="swap-vertical" size={18} />
        {!hasLargeText && <AppText variant="control">{label}</AppText>}
      </Touchable>
      {isOpen ? (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <ListGroup
            footnote={
              hasFix ? undefined : 'Nearest sorts by recent use until your position is known.'
            }
          >
            {PIN_SORT_ORDERS.map((order) => (
              <ChoiceRow
                key={order}
                {...SORT_OPTIONS[order]}
                isSelected={order === sortOrder}
                onSelect={() => {
                  setSortOrder(order);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}
