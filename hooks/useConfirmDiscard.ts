import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useStores } from './useStores';

/** The function asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { dialog } = useStores();
  return () =>
    dialog.requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before the back button or gesture leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
