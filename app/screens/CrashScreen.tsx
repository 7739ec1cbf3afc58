import { type ReactElement, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

const TITLE = 'Pinward ran into a problem';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { tw } = useTheme();
  const { lifecycle } = useServices();
  useAnnouncement(TITLE);
  // After a crash in the first render, the splash screen would otherwise cover this screen.
  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <StateMessage
        illustration={<IconTile icon="map-marker-alert" color="error" size={48} />}
        title={TITLE}
        message="Your saved pins are safe. Restart to get back to the map."
      >
        <Button icon="refresh" label="Restart" onPress={onRestart} />
        <AppText variant="caption" color="textSecondary" style={tw`pt-2`}>
          Pinward reports this so that it can be fixed. The report has no location, pin text or
          identifier in it.
        </AppText>
      </StateMessage>
    </SafeAreaView>
  );
}
