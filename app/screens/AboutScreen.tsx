import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { LinkRow } from '@/components/settings/LinkRow';
import { MAP_PROVIDERS } from '@/components/settings/mapProviders';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { tw } = useTheme();
  const { appVersion, osName } = useServices().device;
  return (
    <ScrollScreen title="About" onBack={navigation.goBack}>
      <View style={tw`flex-row items-center gap-4`}>
        <Image
          accessibilityIgnoresInvertColors
          source={require('@/assets/icon.png')}
          style={tw`h-18 w-18 rounded-2xl`}
        />
        <View accessible style={tw`flex-1`}>
          <AppText variant="title">Pinward</AppText>
          <AppText color="textSecondary">{`Version ${appVersion}`}</AppText>
        </View>
      </View>
      <AppText color="textSecondary">
        Save where you stand, and get back in one touch by car, transit or on foot.
      </AppText>
      <ListGroup title="Data">
        <LinkRow
          label="© OpenStreetMap contributors"
          description="Routes and addresses, under the Open Database License"
          url="https://www.openstreetmap.org/copyright"
        />
        <ListRow
          label="Transit agencies"
          description="Timetables and live departures. Each itinerary names its agency."
        />
        <ListRow
          label="Road authorities"
          description="Traffic and closures, where a region has a feed"
        />
        <ListRow label={`${MAP_PROVIDERS[osName]} Maps`} description="The map on screen" />
      </ListGroup>
      <ListGroup title="Made with">
        <LinkRow
          label="Valhalla"
          description="Routing engine, MIT License"
          url="https://github.com/valhalla/valhalla"
        />
        <LinkRow
          label="Barlow"
          description="Typeface, SIL Open Font License"
          url="https://github.com/jpt/barlow"
        />
        <LinkRow
          label="Material Design Icons"
          description="By Pictogrammers, Apache License 2.0"
          url="https://pictogrammers.com/library/mdi/"
        />
      </ListGroup>
    </ScrollScreen>
  );
}
