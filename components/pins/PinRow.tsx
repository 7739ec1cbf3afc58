import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE, PIN_TYPE_LABELS } from '@/constants/labels';
import { useDistanceText } from '@/hooks/location/useLocation';
import { useSlotLabels } from '@/hooks/pins/useSlotLabels';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import { formatPinSubtitle } from '@/lib/pins/labels';
import type { Pin } from '@/types/pin';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { PIN_TYPE_STYLES } from './pinTypeStyles';
import { SwipeToDelete } from './SwipeToDelete';

type Props = {
  pin: Pin;
  lastUsedText: string;
  onOpen: (pin: Pin) => void;
  onGo: (pin: Pin) => void;
  onDelete: (pin: Pin) => Promise<boolean>;
};

export const PinRow = memo(function PinRow({
  pin,
  lastUsedText,
  onOpen,
  onGo,
  onDelete,
}: Props): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const distanceText = useDistanceText(pin);
  const slotLabels = useSlotLabels(pin.id);
  const subtitle = formatPinSubtitle(pin);
  const spokenParts = [
    pin.name,
    PIN_TYPE_LABELS[pin.type],
    ...slotLabels,
    distanceText ? expandUnits(distanceText) : 'distance unknown',
    subtitle,
    lastUsedText,
  ];

  return (
    // The list recycles rows; the key keeps one pin's swipe from carrying over to the next.
    <SwipeToDelete key={pin.id} onDelete={() => onDelete(pin)}>
      {(isSwiping) => (
        <View style={tw`flex-row items-center border-b border-border bg-surface pr-4`}>
          <Touchable
            aria-label={spokenParts.join(', ')}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete(pin)
            }
            onPress={() => !isSwiping && onOpen(pin)}
            style={tw`min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4 pr-3`}
          >
            <IconTile {...PIN_TYPE_STYLES[pin.type]} />
            <View style={tw.style('flex-1', !isNarrow && 'flex-row items-center gap-3')}>
              <View style={tw.style(!isNarrow && 'flex-1')}>
                <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
                  <AppText variant="rowTitle" numberOfLines={2} style={tw`shrink`}>
                    {pin.name}
                  </AppText>
                  {slotLabels.map((label) => (
                    <Tag key={label} label={label} />
                  ))}
                </View>
                <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
                  {subtitle}
                </AppText>
              </View>
              <View
                style={tw.style(
                  isNarrow ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end',
                )}
              >
                <AppText variant="figure">{distanceText ?? MISSING_VALUE}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {lastUsedText}
                </AppText>
              </View>
            </View>
          </Touchable>
          <IconButton
            variant="inset"
            icon="near-me"
            label={`Go to ${pin.name}`}
            onPress={() => !isSwiping && onGo(pin)}
          />
        </View>
      )}
    </SwipeToDelete>
  );
});
