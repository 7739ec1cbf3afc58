import type { ReactElement } from 'react';

import { useDestructiveRequest } from '@/hooks/sync/useDestructiveRequest';
import { useStores } from '@/hooks/useStores';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function EraseCollectionGroup(): ReactElement {
  const { isPending, confirmAndSend } = useDestructiveRequest({
    title: 'Delete your synced data?',
    message:
      'This erases your pins and recovery code from the server and turns sync off on every linked device. Each device keeps the pins it has now.',
    confirmLabel: 'Delete',
    successMessage: 'Your synced data is deleted',
    sendRequest: useStores().sync.eraseCollection,
  });
  return (
    <ListGroup footnote="Erases the copy on the server. The pins on your devices stay.">
      <ListRow
        isDestructive
        label="Delete my synced data"
        icon="delete"
        accessory={null}
        isDisabled={isPending}
        onPress={confirmAndSend}
      />
    </ListGroup>
  );
}
