import type { ReactElement } from 'react';

import { RecoveryCodeCard } from '@/components/sync/RecoveryCodeCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDescribeSyncError, useDeviceList, useSyncMutation } from '@/hooks/sync/useSyncRequests';
import { useShareText } from '@/hooks/useShareText';
import { useStores } from '@/hooks/useStores';
import { buildRecoveryMessage } from '@/lib/sync/codes';

import type { ScreenProps } from '../navigation/routes';

const REPLACE_CONFIRMATION = {
  title: 'Replace your recovery code?',
  message: 'Any code you saved before will stop working.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const { dialog, sync } = useStores();
  const shareText = useShareText();
  const describeError = useDescribeSyncError();
  const createdAt = useDeviceList().data?.recoveryCodeCreatedAt;
  const { data: code, error, isPending, mutate } = useSyncMutation(sync.createRecoveryCode);

  async function createCode(): Promise<void> {
    // While `createdAt` is undefined, it is not known whether a code exists.
    if (createdAt === null || (await dialog.requestConfirmation(REPLACE_CONFIRMATION))) mutate();
  }

  const footer = code ? (
    <Button
      label="Save a copy"
      icon="export-variant"
      onPress={() => shareText(buildRecoveryMessage(code))}
    />
  ) : (
    <Button
      label={createdAt ? 'Replace the code' : 'Create a code'}
      isBusy={isPending}
      onPress={createCode}
    />
  );
  return (
    <ScrollScreen title="Recovery code" onBack={navigation.goBack} footer={footer}>
      <AppText color="textSecondary">
        Pinward has no accounts. If you lose your phone, this code brings your pins back on a new
        one.
      </AppText>
      {error ? <InlineMessage tone="error" message={describeError(error)} /> : null}
      <RecoveryCodeCard code={code} createdAt={createdAt} />
      {code ? (
        <InlineMessage
          tone="warning"
          message="You won't see this code again. Keep it somewhere safe, away from this phone: anyone who has it can see and change your pins."
        />
      ) : null}
    </ScrollScreen>
  );
}
