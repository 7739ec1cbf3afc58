import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePinList } from '@/hooks/pins/usePinList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatListCount, formatPinLocation } from '@/lib/pins/labels';
import type { Pin } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../pins/pinTypeStyles';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { SearchField } from '../ui/SearchField';
import { ToastSpacer } from '../ui/ToastSpacer';
import { InfoRow } from './InfoRow';

const NO_MATCH_CONTENT = {
  icon: 'magnify-close',
  title: 'No pins match',
  body: 'Try another word.',
} as const;
const NO_PINS_CONTENT = {
  icon: 'gesture-tap-hold',
  title: 'No pins yet',
  body: "If you're not there now, touch and hold the spot on the map to save it.",
} as const;

type Props = {
  selectedPinId: string | null;
  onSelect: (pin: Pin) => void;
  /** Precedes the pins. A search hides it, so that the matches are above the keyboard. */
  header: ReactNode;
};

export function PinPicker({ selectedPinId, onSelect, header }: Props): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Pin>>(null);
  const { allPins, visiblePins, filter, setFilter } = usePinList();
  const isSearching = filter.query !== '';
  const matchCountText = isSearching ? formatListCount(visiblePins.length, allPins.length) : null;
  useAnnouncement(matchCountText);

  function changeQuery(query: string): void {
    setFilter({ ...filter, query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {allPins.length > 0 && (
        <View style={tw`px-4 py-2`}>
          <SearchField
            label="Search pins"
            placeholder="Search your pins"
            value={filter.query}
            onChange={changeQuery}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={visiblePins}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
        ListHeaderComponent={
          <View style={tw`gap-5 px-4 pb-1.5 pt-2`}>
            {isSearching ? null : header}
            <AppText role="heading" variant="label" color="textSecondary">
              {matchCountText ?? 'Or pick a pin'}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <View style={tw`px-4`}>
            <ListGroup>
              <InfoRow
                color="pinTypeOther"
                {...(isSearching ? NO_MATCH_CONTENT : NO_PINS_CONTENT)}
              />
            </ListGroup>
          </View>
        }
        ListFooterComponent={ToastSpacer}
        renderItem={({ item: pin, index }) => (
          <View
            style={tw.style(
              'mx-4 overflow-hidden border-l border-r border-border bg-surface',
              index === 0 && 'rounded-t-card',
              index === visiblePins.length - 1 && 'rounded-b-card border-b',
            )}
          >
            <ChoiceRow
              icon={PIN_TYPE_STYLES[pin.type].icon}
              iconColor={PIN_TYPE_STYLES[pin.type].color}
              label={pin.name}
              description={formatPinLocation(pin)}
              isSelected={pin.id === selectedPinId}
              onSelect={() => onSelect(pin)}
            />
          </View>
        )}
      />
    </>
  );
}
