import type { ReactElement } from 'react';

import { useDestructiveRequest } from '@/hooks/sync/useDestructiveRequest';
import { useStores } from '@/hooks/useStores';
import type { LinkedDevice } from '@/types/sync';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

type Props = { device: LinkedDevice; lastSync: string; canUnlink: boolean };

export function LinkedDeviceRow({ device, lastSync, canUnlink }: Props): ReactElement {
  const { sync } = useStores();
  const { isCurrent, isTablet, name } = device;
  const label = isCurrent ? `This ${name}` : name;
  const { isPending, confirmAndSend } = useDestructiveRequest({
    title: `Unlink ${isCurrent ? 'this device' : name}?`,
    message: isCurrent
      ? 'It keeps the pins it has now and stops syncing with your other devices.'
      : 'It keeps the pins it has now and stops syncing. If it was stolen, also replace your recovery code.',
    confirmLabel: 'Unlink',
    successMessage: `${label} is unlinked`,
    sendRequest: () => sync.unlinkDevice(device),
  });
  const content = {
    label,
    description: lastSync,
    icon: isTablet ? 'tablet' : 'cellphone',
    iconColor: 'pinTypeCar',
  } as const;

  if (!canUnlink) return <ListRow {...content} />;
  return (
    <ListRow
      {...content}
      aria-label={`Unlink ${label}, ${lastSync}`}
      isDisabled={isPending}
      onPress={confirmAndSend}
      accessory={
        <AppText variant="label" color="error">
          Unlink
        </AppText>
      }
    />
  );
}
