import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useModalOverlay } from '@/hooks/useModalOverlay';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useSheetAppearance } from '@/hooks/useSheetAppearance';
import { useTheme } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { SheetCountContext } from './SheetHost';
import { ToastSpacer } from './ToastSpacer';

type Props = {
  title: string;
  /** Called for the close button, the backdrop, a downward drag and the system's back actions. */
  onClose: () => void;
  /** False while closing needs a confirmation, which a finished drag could not wait for. */
  canDragToClose?: boolean;
  isBackdropDimmed?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  maxHeight?: number;
  onContentHeightChange?: (height: number) => void;
  children: ReactNode;
};

// BottomSheet takes the footer as a component. A new one on each render would remount it mid-press.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function SheetOverlay({
  title,
  onClose,
  canDragToClose = true,
  isBackdropDimmed = true,
  footer,
  maxHeight,
  onContentHeightChange,
  children,
}: Props): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const appearance = useSheetAppearance();
  const [footerHeight, onFooterLayout] = useMeasuredHeight();
  const scrollProps = useScrollToFocusedInput(footerHeight);
  const titleRef = useModalOverlay(onClose);
  const setSheetCount = useContext(SheetCountContext);
  const bottomInset = footer ? footerHeight : insets.bottom;
  useToastInset(bottomInset, { isModal: true });

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  function handleContentSizeChange(_width: number, height: number): void {
    scrollProps.onContentSizeChange();
    onContentHeightChange?.(height);
  }

  return (
    <FooterContext
      value={
        <View onLayout={onFooterLayout}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      }
    >
      <FadeView aria-hidden style={tw.style('absolute inset-0', isBackdropDimmed && 'bg-scrim/45')}>
        <Pressable focusable={false} onPress={onClose} style={tw`flex-1`} />
      </FadeView>
      <BottomSheet
        {...appearance}
        topInset={insets.top}
        // After a window resize, BottomSheet does not move to a position exactly at `topInset`.
        maxDynamicContentSize={maxHeight ?? windowHeight - insets.top - 8}
        enablePanDownToClose={canDragToClose}
        keyboardBlurBehavior="restore"
        footerComponent={footer ? SheetFooter : undefined}
        onClose={onClose}
      >
        <BottomSheetScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={handleContentSizeChange}
          onAccessibilityEscape={onClose}
        >
          <View style={tw`-mt-2 flex-row items-center pl-4 pr-1.5`}>
            <AppText ref={titleRef} role="heading" variant="label" style={tw`flex-1 text-[13px]`}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <View style={[tw`gap-4 px-4`, { paddingBottom: 16 + bottomInset }]}>{children}</View>
          <ToastSpacer />
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
  );
}

/** A modal bottom sheet. It is open while it is mounted and its screen has the focus. */
export function Sheet(props: Props): ReactElement | null {
  return useIsFocused() ? (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  ) : null;
}
