import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';

import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

type Props = ListRowContent & { isSelected: boolean; onSelect: () => void };

export function ChoiceRow({ isSelected, onSelect, ...content }: Props): ReactElement {
  const { haptics } = useServices();
  return (
    <ListRow
      {...content}
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playHaptic('selection');
        onSelect();
      }}
      accessory={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}
