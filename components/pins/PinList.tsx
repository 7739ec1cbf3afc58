import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { useDeletePin } from '@/hooks/pins/useDeletePin';
import { useNow } from '@/hooks/useNow';
import { usePreference } from '@/hooks/usePreference';
import { formatLastUsed } from '@/lib/pins/labels';
import type { PinFilter } from '@/lib/pins/search';
import { MINUTE_MS } from '@/lib/time';
import type { Pin } from '@/types/pin';

import { ToastSpacer } from '../ui/ToastSpacer';
import { PinRow } from './PinRow';

type Props = {
  pins: readonly Pin[];
  /** The list returns to its top when this changes. */
  filter: PinFilter;
  onOpen: (pin: Pin) => void;
  onGo: (pin: Pin) => void;
};

export function PinList({ pins, filter, onOpen, onGo }: Props): ReactElement {
  const listRef = useRef<FlashListRef<Pin>>(null);
  const deletePin = useDeletePin();
  const nowMs = useNow(MINUTE_MS);
  const [sortOrder] = usePreference('pinSortOrder');
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sortOrder]);

  return (
    <FlashList
      ref={listRef}
      data={pins}
      keyExtractor={(pin) => pin.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default follows the first visible row, which scrolls the list when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={ToastSpacer}
      renderItem={({ item }) => (
        <PinRow
          pin={item}
          lastUsedText={formatLastUsed(item, nowMs)}
          onOpen={onOpen}
          onGo={onGo}
          onDelete={deletePin}
        />
      )}
    />
  );
}
