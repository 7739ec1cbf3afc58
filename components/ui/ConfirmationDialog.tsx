import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useModalOverlay } from '@/hooks/useModalOverlay';
import { useTheme } from '@/hooks/useTheme';
import type { Confirmation } from '@/stores/createDialogStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { FadeView } from './FadeView';

type Props = { confirmation: Confirmation; onAnswer: (isConfirmed: boolean) => void };

/**
 * Not a `Modal`: iOS would present a share sheet that follows the answer on the closing modal,
 * and cannot present a modal while a share sheet or picker is open.
 */
export function ConfirmationDialog({ confirmation, onAnswer }: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const { tw } = useTheme();
  const cancelDialog = (): void => onAnswer(false);
  const titleRef = useModalOverlay(cancelDialog);
  return (
    <FadeView
      onAccessibilityEscape={cancelDialog}
      style={tw`absolute inset-0 items-center justify-center bg-scrim/55 px-6 py-16`}
    >
      <Card isFloating style={tw`w-full max-w-100 shrink gap-5 rounded-sheet p-5`}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`gap-2`}>
          <AppText ref={titleRef} role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={tw`gap-2`}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button variant="secondary" label={cancelLabel} onPress={cancelDialog} />
        </View>
      </Card>
    </FadeView>
  );
}
