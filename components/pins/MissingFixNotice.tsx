import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DraftFix } from '@/hooks/pins/useDraftFix';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { formatAge } from '@/lib/format/date';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Skeleton } from '../ui/Skeleton';

type Props = { draftFix: DraftFix; onPickOnMap: () => void };

export function MissingFixNotice({ draftFix, onPickOnMap }: Props): ReactElement {
  const { tw } = useTheme();
  const hasTimedOut = draftFix.status === 'timedOut';
  const title = hasTimedOut ? "Can't find your position yet" : 'Finding your position…';
  useAnnouncement(title);
  return (
    <View style={tw`gap-2`}>
      <AppText variant="heading">{title}</AppText>
      {hasTimedOut ? (
        <ListGroup>
          {draftFix.lastKnownFix ? (
            <ListRow
              icon="history"
              label="Use last known position"
              description={`From ${formatAge(draftFix.lastKnownFix.timestampMs, draftFix.nowMs)}`}
              onPress={draftFix.acceptLastKnownFix}
            />
          ) : null}
          <ListRow icon="gesture-tap-hold" label="Pick the spot on the map" onPress={onPickOnMap} />
        </ListGroup>
      ) : (
        <Skeleton width="45%" height={15} />
      )}
    </View>
  );
}
