import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTheme } from '@/hooks/useTheme';

type Props = { isRetrying: boolean; onRetry: () => void };

export function StorageErrorScreen({ isRetrying, onRetry }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <StateMessage
        illustration={<IconTile icon="database-alert" color="error" size={48} />}
        title="Couldn't open your pins"
        message="Nothing has been changed or erased. If trying again doesn't help, restart your phone and check that Pinward is up to date."
      >
        <Button icon="refresh" label="Retry" isBusy={isRetrying} onPress={onRetry} />
      </StateMessage>
    </SafeAreaView>
  );
}
