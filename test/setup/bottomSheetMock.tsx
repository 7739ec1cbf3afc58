// The real sheet moves only after native layout events, and the library's mock renders neither
// the handle nor the footer and calls no callback.
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

export default function BottomSheet({
  ref,
  handleComponent: Handle,
  footerComponent: Footer,
  snapPoints,
  onChange,
  children,
}: BottomSheetProps & { ref: Ref<unknown> }) {
  const position = useSharedValue(0);
  const snapToIndex = (index: number) => onChange?.(index, 0, 0);

  useImperativeHandle(ref, () => ({
    snapToIndex,
    collapse: () => snapToIndex(0),
    expand: () => snapToIndex(Array.isArray(snapPoints) ? snapPoints.length - 1 : 0),
  }));

  return (
    <View>
      {Handle ? <Handle animatedIndex={position} animatedPosition={position} /> : null}
      {children}
      {Footer ? <Footer animatedFooterPosition={position} /> : null}
    </View>
  );
}

export const BottomSheetFooter = View;
