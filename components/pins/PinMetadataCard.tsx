import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/date';
import { hasCreationDate } from '@/lib/pins/creationDate';
import { formatLastUsed } from '@/lib/pins/labels';
import { MINUTE_MS } from '@/lib/time';
import type { Pin } from '@/types/pin';

import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';

export function PinMetadataCard({ pin }: { pin: Pin }): ReactElement {
  const { tw } = useTheme();
  const nowMs = useNow(MINUTE_MS);
  return (
    <Card>
      {pin.note ? (
        <LabelledValue label="Note" value={pin.note} style={tw`border-b border-border px-4 py-3`} />
      ) : null}
      <View style={tw`flex-row gap-3 px-4 py-3`}>
        <LabelledValue
          label="Saved"
          value={hasCreationDate(pin) ? formatDate(Date.parse(pin.createdAt)) : 'Imported'}
          style={tw`flex-1`}
        />
        <LabelledValue label="Last used" value={formatLastUsed(pin, nowMs)} style={tw`flex-1`} />
      </View>
    </Card>
  );
}
