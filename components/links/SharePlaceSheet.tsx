import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useShareText } from '@/hooks/useShareText';
import { useTheme } from '@/hooks/useTheme';
import { buildPlaceLink } from '@/lib/links/placeLinks';
import { buildMapLink, buildPlaceMessage } from '@/lib/shareMessages';
import type { Pin } from '@/types/pin';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { QrCode } from '../ui/QrCode';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

const QR_TARGETS = {
  map: { buildLink: buildMapLink, hint: 'Scan with any camera to see it on a map.' },
  pinward: { buildLink: buildPlaceLink, hint: 'Scan on a phone with Pinward to save it.' },
};

type QrTarget = keyof typeof QR_TARGETS;

const SEGMENTS: Segment<QrTarget>[] = [
  { value: 'map', label: 'Any phone', icon: 'cellphone' },
  { value: 'pinward', label: 'Pinward', icon: 'map-marker-plus' },
];

type Props = { pin: Pin; onClose: () => void };

export function SharePlaceSheet({ pin, onClose }: Props): ReactElement {
  const { tw } = useTheme();
  const shareText = useShareText();
  const [target, setTarget] = useState<QrTarget>('map');
  const { buildLink, hint } = QR_TARGETS[target];
  return (
    <Sheet
      title="Share this place"
      onClose={onClose}
      footer={
        <Button
          icon="export-variant"
          label="Send a link"
          onPress={() => shareText(buildPlaceMessage(pin))}
        />
      }
    >
      <SegmentedControl
        label="QR code for"
        segments={SEGMENTS}
        value={target}
        onChange={setTarget}
      />
      <QrCode value={buildLink(pin)} label={`QR code for ${pin.name}`} />
      <View accessible style={tw`gap-0.5`}>
        <AppText variant="heading" style={tw`text-center`}>
          {pin.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={tw`text-center`}>
          {pin.note ? `${hint}\nYour note is never shared.` : hint}
        </AppText>
      </View>
    </Sheet>
  );
}
