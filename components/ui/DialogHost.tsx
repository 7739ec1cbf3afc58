import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { ConfirmationDialog } from './ConfirmationDialog';

/** Shows the pending confirmation above `children`, and hides them from screen readers meanwhile. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { dialog } = useStores();
  const confirmation = useStore(dialog, (state) => state.confirmation);
  return (
    <>
      <View aria-hidden={confirmation !== null} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {confirmation ? (
        <ConfirmationDialog confirmation={confirmation} onAnswer={dialog.answerConfirmation} />
      ) : null}
    </>
  );
}
