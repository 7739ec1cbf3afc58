import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { listEditDifferences } from '@/lib/sync/conflicts';
import type { Pin } from '@/types/pin';

import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { InlineMessage } from '../ui/InlineMessage';
import { LabelledValue } from '../ui/LabelledValue';

/** Offers the edit that lost to another device's. Renders nothing for a pin without one. */
export function ConflictOffer({ pin }: { pin: Pin }): ReactElement | null {
  const { tw } = useTheme();
  const { sync, toasts } = useStores();
  const { id, lostEdit } = pin;
  if (!lostEdit) return null;

  return (
    <Card style={tw`gap-3 border-warning p-3`}>
      <InlineMessage
        tone="warning"
        message="A later change on another device replaced your edit."
      />
      <View style={tw`gap-2 rounded-control bg-surfaceInset p-3`}>
        {listEditDifferences(pin, lostEdit).map(({ label, value }) => (
          <LabelledValue key={label} label={`${label} in your edit`} value={value} />
        ))}
      </View>
      <ButtonRow
        isCompact
        buttons={[
          {
            variant: 'secondary',
            label: 'Dismiss',
            accessibilityLabel: 'Dismiss my edit',
            onPress: () => sync.dismissLostEdit(id).catch(toasts.showWriteError),
          },
          {
            label: 'Restore',
            accessibilityLabel: 'Restore my edit',
            onPress: () => sync.restoreLostEdit(id, lostEdit).catch(toasts.showWriteError),
          },
        ]}
      />
    </Card>
  );
}
