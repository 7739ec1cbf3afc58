import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { ShortcutsGroup } from '@/components/settings/ShortcutsGroup';
import { DevicesRow } from '@/components/sync/DevicesRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TabHeader } from '@/components/ui/TabHeader';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import { WatchRow } from '@/components/watch/WatchRow';
import { useFeedbackMessages } from '@/hooks/feedback/useFeedbackMessages';
import { useServices } from '@/hooks/useServices';
import { useShareText } from '@/hooks/useShareText';
import { useTheme } from '@/hooks/useTheme';
import { summarizeUnsentMessages } from '@/lib/feedback/messages';

import type { TabScreenProps } from '../navigation/routes';

const SHARE_TEXT = 'Pinward saves where you stand and gets you back in one touch.';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { tw } = useTheme();
  const { device, storeUrl } = useServices();
  const shareText = useShareText();
  const messages = useFeedbackMessages();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <>
      <TabHeader title="Settings" />
      <ScrollView ref={scrollRef} contentContainerStyle={tw`gap-5 px-4 pb-6`}>
        <ShortcutsGroup onOpenSlot={(slot) => navigation.navigate('QuickNavSlot', { slot })} />
        <ListGroup title="Your places">
          <DevicesRow onPress={() => navigation.navigate('Devices')} />
          <WatchRow onPress={() => navigation.navigate('Watch')} />
          <ListRow
            icon="swap-vertical"
            iconColor="pinTypeCar"
            label="Import and export"
            onPress={() => navigation.navigate('ImportExport')}
          />
        </ListGroup>
        <ListGroup title="Help">
          <ListRow
            icon="school"
            iconColor="pinTypeOther"
            label="Replay the tutorial"
            onPress={() => navigation.navigate('TutorialReplay')}
          />
          <ListRow
            icon="message-text"
            iconColor="pinTypeOther"
            label="Send feedback"
            value={summarizeUnsentMessages(messages)}
            onPress={() => navigation.navigate(messages.length > 0 ? 'FeedbackList' : 'Feedback')}
          />
          {storeUrl !== null && (
            <ListRow
              icon="export-variant"
              iconColor="pinTypeOther"
              label="Share the app"
              onPress={() => shareText(`${SHARE_TEXT} ${storeUrl}`)}
            />
          )}
          <ListRow
            icon="battery-alert"
            iconColor="accent"
            label="Battery use"
            description="Background location can drain it heavily"
            onPress={() => navigation.navigate('Battery')}
          />
        </ListGroup>
        <PreferencesGroup />
        <ListGroup title="Pinward" footnote="No account. No ads.">
          <ListRow
            icon="shield-lock"
            iconColor="pinTypeOffice"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="information"
            iconColor="pinTypeOffice"
            label="About"
            value={`Version ${device.appVersion}`}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <ToastSpacer />
      </ScrollView>
    </>
  );
}
