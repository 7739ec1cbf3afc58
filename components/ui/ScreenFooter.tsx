import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

/** Holds the primary action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`gap-2.5 border-t border-border bg-surface px-4 pt-3`,
        { paddingBottom: Math.max(bottom, 8) + 4 },
      ]}
    >
      {children}
    </View>
  );
}
