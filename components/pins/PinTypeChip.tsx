import type { ReactElement } from 'react';

import { PIN_TYPE_LABELS } from '@/constants/labels';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { PinType } from '@/types/pin';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PIN_TYPE_STYLES } from './pinTypeStyles';

type Props = {
  type: PinType;
  /** A `radio` is a tile in the pin form; a `checkbox` is a list filter. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function PinTypeChip({ type, role, isSelected, onPress }: Props): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const { icon, color } = PIN_TYPE_STYLES[type];
  const isTile = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-label={PIN_TYPE_LABELS[type]}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playHaptic('selection');
        onPress();
      }}
      style={tw.style(
        'items-center justify-center rounded-control border',
        isTile ? 'min-h-16 grow gap-1 px-1 py-2' : 'flex-row gap-2 px-3',
        isSelected ? `border-${color} bg-${color}` : 'border-border bg-surface',
      )}
    >
      <Icon name={icon} size={isTile ? 24 : 18} color={isSelected ? 'onPrimary' : color} />
      <AppText
        variant="control"
        color={isSelected ? 'onPrimary' : 'text'}
        style={tw.style(isTile && 'min-w-[35px] text-center text-[13px]')}
      >
        {PIN_TYPE_LABELS[type]}
      </AppText>
    </Touchable>
  );
}
