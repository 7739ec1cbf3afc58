import type { ReactElement } from 'react';

import { InfoRow } from '@/components/settings/InfoRow';
import { MAP_PROVIDERS } from '@/components/settings/mapProviders';
import { buildPrivacySections } from '@/components/settings/privacySections';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useServices } from '@/hooks/useServices';

import type { ScreenProps } from '../navigation/routes';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { device, linking } = useServices();
  return (
    <ScrollScreen title="Privacy" onBack={navigation.goBack}>
      <AppText color="textSecondary">
        Pinward has no account, no ads and no analytics of its own. It never asks who you are. Here
        is where your data goes.
      </AppText>
      {buildPrivacySections(MAP_PROVIDERS[device.osName]).map(({ title, rows }) => (
        <ListGroup key={title} title={title}>
          {rows.map((row) => (
            <InfoRow key={row.title} {...row} />
          ))}
        </ListGroup>
      ))}
      <ListGroup title="Your choices">
        <ListRow label="Sync and synced data" onPress={() => navigation.navigate('Devices')} />
        <ListRow label="Location permission" onPress={linking.openAppSettings} />
      </ListGroup>
    </ScrollScreen>
  );
}
