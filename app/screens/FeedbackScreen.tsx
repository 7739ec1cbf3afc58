import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { FeedbackFields } from '@/components/feedback/FeedbackFields';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFeedbackForm } from '@/hooks/feedback/useFeedbackForm';
import { useFeedbackMessages } from '@/hooks/feedback/useFeedbackMessages';
import { useDiscardGuard } from '@/hooks/useConfirmDiscard';

import type { ScreenProps } from '../navigation/routes';

export function FeedbackScreen({ navigation, route }: ScreenProps<'Feedback'>): ReactElement {
  const failedMessageId = route.params?.failedMessageId;
  const form = useFeedbackForm(useFeedbackMessages().find(({ id }) => id === failedMessageId));
  useDiscardGuard(form.hasUnsavedInput);

  // An effect runs after the render that lifts the discard guard. If the list is not in the
  // stack, `popTo` replaces this screen with it.
  useEffect(() => {
    if (form.isQueued) navigation.popTo('FeedbackList');
  }, [form.isQueued, navigation]);

  function submitForm(): void {
    // The keyboard could cover a field's error.
    Keyboard.dismiss();
    form.submitDraft();
  }

  return (
    <ScrollScreen
      title="Send feedback"
      onBack={navigation.goBack}
      footer={
        <>
          {form.submitError !== null && <InlineMessage tone="error" message={form.submitError} />}
          <Button icon="send" label="Send" isBusy={form.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FeedbackFields form={form} />
    </ScrollScreen>
  );
}
