import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredHeight } from '@/hooks/useMeasuredHeight';
import { useTheme } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';

/** Holds the primary action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [height, onLayout] = useMeasuredHeight();
  useToastInset(height);
  // The outer view is measured because react-native-web reports no change to a view's own padding.
  return (
    <View onLayout={onLayout}>
      <View
        style={[
          tw`gap-2.5 border-t border-border bg-surface px-4 pt-3`,
          { paddingBottom: Math.max(bottom, 8) + 4 },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
