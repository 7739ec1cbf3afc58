import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows the confirmation that `stores.dialog.requestConfirmation` is waiting for. */
export function DialogHost(): ReactElement | null {
  const { tw } = useTheme();
  const { dialog } = useStores();
  const confirmation = useStore(dialog, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => dialog.answerConfirmation(false)}
    >
      <ScrollView
        style={tw`bg-scrim/55`}
        contentContainerStyle={tw`grow items-center justify-center px-6 py-16`}
      >
        <Card isFloating style={tw`w-full max-w-100 gap-5 rounded-sheet p-5`}>
          <View style={tw`gap-2`}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
          <View style={tw`gap-2`}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => dialog.answerConfirmation(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => dialog.answerConfirmation(false)}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}
