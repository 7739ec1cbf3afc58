import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import { Icon } from '../ui/Icon';
import { ListRow, type ListRowContent } from '../ui/ListRow';

/** Opens `url` in the browser. */
export function LinkRow({ url, ...content }: ListRowContent & { url: string }): ReactElement {
  const { linking } = useServices();
  const { toasts } = useStores();

  function openLink(): void {
    linking
      .openUrl(url)
      .catch(() => toasts.showToast({ message: "Couldn't open the link.", tone: 'error' }));
  }

  return (
    <ListRow
      {...content}
      role="link"
      accessory={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={openLink}
    />
  );
}
