import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';

type Props = { label: string; children: ReactNode };

/** A labelled, full-width control in a `ListGroup`. */
export function ControlRow({ label, children }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5 border-t border-border px-3 pb-3 pt-2.5`}>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
