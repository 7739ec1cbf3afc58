import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useSyncProgress } from '@/hooks/sync/useSyncProgress';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsScreenVisible } from '@/hooks/useEnvironment';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { formatAge } from '@/lib/format/date';
import { selectSyncStatus, SYNC_STATUS_TEXTS, type SyncStatus } from '@/lib/sync/status';
import { formatCount } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';

const STATUS_TILES: Record<SyncStatus, { icon: IconName; color?: ColorName }> = {
  off: { icon: 'sync-off' },
  revoked: { icon: 'link-off', color: 'warning' },
  missing: { icon: 'link-off', color: 'warning' },
  offline: { icon: 'cloud-off-outline' },
  syncing: { icon: 'sync', color: 'primary' },
  failed: { icon: 'sync-alert', color: 'error' },
  full: { icon: 'sync-alert', color: 'warning' },
  rejected: { icon: 'sync-alert', color: 'warning' },
  synced: { icon: 'check', color: 'primary' },
};

function StatusFigure({ label, value }: { label: string; value: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`grow pr-3`}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}

export function SyncStatusCard(): ReactElement {
  const { tw } = useTheme();
  const { sync } = useStores();
  const nowMs = useNow(MINUTE_MS);
  const progress = useSyncProgress();
  const { isEnabled, isOnline, lastSyncedAtMs, unsyncedCount } = progress;
  const status = selectSyncStatus(progress);
  const { title, message } = SYNC_STATUS_TEXTS[status];
  useAnnouncement(useIsScreenVisible() ? title : null);
  const lastSync = lastSyncedAtMs === null ? 'Never' : upperFirst(formatAge(lastSyncedAtMs, nowMs));

  return (
    <Card>
      <View accessible style={tw`flex-row items-center gap-3 p-3`}>
        <IconTile {...STATUS_TILES[status]} size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {isEnabled && (
        <View style={tw`flex-row items-center gap-2 border-t border-border px-3 py-2`}>
          <View style={tw`flex-1 flex-row flex-wrap gap-y-2`}>
            <StatusFigure label="Last sync" value={lastSync} />
            <StatusFigure
              label="Left to sync"
              value={unsyncedCount === 0 ? 'Nothing' : formatCount(unsyncedCount, 'change')}
            />
          </View>
          <IconButton
            variant="outlined"
            icon="refresh"
            label="Sync now"
            isDisabled={!isOnline}
            onPress={sync.syncNow}
          />
        </View>
      )}
    </Card>
  );
}
