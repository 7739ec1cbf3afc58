// The real sheets move only after native layout events, and the library's mock shows a modal's
// content whether or not it was presented. These keep the open state and call the callbacks.
import type { BottomSheetModalProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

const CLOSED_INDEX = -1;

function SheetLayers({
  backdropComponent: Backdrop,
  handleComponent: Handle,
  footerComponent: Footer,
  children,
}: BottomSheetProps) {
  const position = useSharedValue(0);
  return (
    <View>
      {Backdrop ? <Backdrop animatedIndex={position} animatedPosition={position} /> : null}
      {Handle ? <Handle animatedIndex={position} animatedPosition={position} /> : null}
      {children}
      {Footer ? <Footer animatedFooterPosition={position} /> : null}
    </View>
  );
}

export default function BottomSheet({ ref, ...props }: BottomSheetProps & { ref: Ref<unknown> }) {
  const snapToIndex = (index: number) => props.onChange?.(index, 0, 0);
  useImperativeHandle(ref, () => ({
    snapToIndex,
    collapse: () => snapToIndex(0),
    expand: () => snapToIndex(Array.isArray(props.snapPoints) ? props.snapPoints.length - 1 : 0),
  }));
  return <SheetLayers {...props} />;
}

export function BottomSheetModal({
  ref,
  onDismiss,
  ...props
}: BottomSheetModalProps & BottomSheetProps & { ref: Ref<unknown> }) {
  const [isVisible, setIsVisible] = useState(false);
  const isPresentedRef = useRef(false);

  function present() {
    isPresentedRef.current = true;
    setIsVisible(true);
    props.onChange?.(props.index ?? 0, 0, 0);
  }

  function dismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    setIsVisible(false);
    props.onChange?.(CLOSED_INDEX, 0, 0);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss, forceClose: dismiss }));
  return isVisible ? <SheetLayers {...props} /> : null;
}

export const BottomSheetFooter = View;
