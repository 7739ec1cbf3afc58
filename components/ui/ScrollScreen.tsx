import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useTheme } from '@/hooks/useTheme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { ToastSpacer } from './ToastSpacer';

type Props = { title: string; onBack: () => void; footer?: ReactNode; children: ReactNode };

/** A pushed screen: a header, scrolling content and a footer that stays above the keyboard. */
export function ScrollScreen({ title, onBack, footer, children }: Props): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that is kept for the home indicator.
      keyboardVerticalOffset={-bottom}
      style={tw`flex-1 bg-background`}
    >
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          tw`grow gap-5 px-4 pt-2`,
          { paddingBottom: 16 + (footer ? 0 : bottom) },
        ]}
      >
        {children}
        <ToastSpacer />
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}
