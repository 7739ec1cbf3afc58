import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { Banner } from '../ui/Banner';

export function DamagedDataBanner(): ReactElement | null {
  const hasDamagedData = useStore(useStores().pins, (state) => state.hasDamagedData);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasDamagedData || isDismissed) return null;
  return (
    <Banner
      isFloating
      icon="database-alert"
      iconColor="error"
      title="Some pins couldn't be read"
      message="The others are safe, and synced pins will come back by themselves."
      action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
    />
  );
}
