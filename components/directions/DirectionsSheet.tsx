import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_HANDLE_HEIGHT } from '@/hooks/directions/useDirectionsLayout';
import { useSheetAppearance } from '@/hooks/useSheetAppearance';
import { useTheme } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';
import type { MapInsets } from '@/types/map';

import { ToastSpacer } from '../ui/ToastSpacer';
import { Touchable } from '../ui/Touchable';

/** The handle's touch target extends this far above the sheet's visible edge. */
const HANDLE_OVERFLOW = 44 - SHEET_HANDLE_HEIGHT;
const TOP_GAP = 8;

// BottomSheet takes the handle as a component, and passes it no props of ours.
const IsExpandedContext = createContext(false);

type Props = { ref: Ref<BottomSheet>; mapInsets: MapInsets; children: ReactNode };

function SheetHandle(): ReactElement {
  const { tw } = useTheme();
  const { collapse, expand } = useBottomSheet();
  const isExpanded = useContext(IsExpandedContext);
  return (
    <Touchable
      aria-label="Route details"
      aria-expanded={isExpanded}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={tw`w-28 items-center justify-end self-center pb-2`}
    >
      <View style={tw`h-1 w-9 rounded-tag bg-border`} />
    </Touchable>
  );
}

/** Rests at `mapInsets.bottom`, and expands up to `mapInsets.top`. */
export function DirectionsSheet({ ref, mapInsets, children }: Props): ReactElement {
  const safeArea = useSafeAreaInsets();
  const appearance = useSheetAppearance();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = mapInsets.bottom + HANDLE_OVERFLOW;
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  useToastInset(isExpanded ? 0 : collapsedHeight);

  return (
    <IsExpandedContext value={isExpanded}>
      <BottomSheet
        {...appearance}
        ref={ref}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        topInset={Math.max(mapInsets.top + TOP_GAP - HANDLE_OVERFLOW, 0)}
        backgroundStyle={[appearance.backgroundStyle, { marginTop: HANDLE_OVERFLOW }]}
        handleComponent={SheetHandle}
        onChange={(index) => setIsExpanded(index > 0)}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: safeArea.bottom }}>
          {children}
          <ToastSpacer />
        </BottomSheetScrollView>
      </BottomSheet>
    </IsExpandedContext>
  );
}
