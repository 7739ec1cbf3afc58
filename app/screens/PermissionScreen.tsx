import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BatteryWarningRow } from '@/components/settings/BatteryWarningRow';
import { SyncDisclosure } from '@/components/sync/SyncDisclosure';
import { LocationIllustration } from '@/components/tutorial/LocationIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const MIN_ILLUSTRATED_HEIGHT = 740;

/** The navigator moves on to the map when `permissionScreenSeen` is set, whatever the answer. */
export function PermissionScreen(): ReactElement {
  const { tw } = useTheme();
  const { location, profile, toasts } = useStores();
  const { height, fontScale } = useWindowDimensions();

  const { isPending, mutate: requestPermission } = useMutation({
    async mutationFn() {
      // After a failed request, the map's banner offers it again.
      await location.requestAccess().catch(noop);
      await profile.setFields({ permissionScreenSeen: true });
    },
    onError: toasts.showWriteError,
  });

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      {/* Continue scrolls with the text, so nobody reaches it without passing the sync switch. */}
      <ScrollView contentContainerStyle={tw`grow gap-4 px-6 pb-3 pt-4`}>
        {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <LocationIllustration />}
        <View style={tw`gap-2`}>
          <AppText role="heading" variant="title">
            Allow your location
          </AppText>
          <AppText color="textSecondary">
            Pinward uses it to save where you are and to guide you back. Your phone will ask next;
            “while using the app” is enough.
          </AppText>
        </View>
        <ListGroup>
          <BatteryWarningRow />
        </ListGroup>
        <SyncDisclosure />
        <Button
          label="Continue"
          isBusy={isPending}
          onPress={requestPermission}
          style={tw`mt-auto`}
        />
      </ScrollView>
      <ToastSpacer />
    </SafeAreaView>
  );
}
