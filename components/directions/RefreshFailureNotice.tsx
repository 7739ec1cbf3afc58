import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocationAccessAction } from '@/hooks/location/useLocationAccessAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { describeRouteFailure } from '@/lib/routes/failures';
import type { RouteFailure } from '@/types/route';

import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { FadeView } from '../ui/FadeView';
import { Icon } from '../ui/Icon';
import { FAILURE_ICONS } from './routeIcons';

type Props = {
  failure: RouteFailure;
  isRetrying: boolean;
  onRetry: () => void;
  onOpenCompass: () => void;
};

/** The compact form of a failure, shown beside a cached route or an active trip. */
export function RefreshFailureNotice({
  failure,
  isRetrying,
  onRetry,
  onOpenCompass,
}: Props): ReactElement {
  const { tw } = useTheme();
  const accessAction = useLocationAccessAction();
  const retryAction = { label: 'Try again', onPress: onRetry, isBusy: isRetrying };
  const message = describeRouteFailure(failure);
  useAnnouncement(message);

  return (
    <FadeView style={tw`gap-2 rounded-card bg-surfaceInset p-2`}>
      <View style={tw`flex-row items-center gap-2 px-1`}>
        <Icon name={FAILURE_ICONS[failure]} size={20} />
        <AppText variant="control" style={tw`flex-1`}>
          {message}
        </AppText>
      </View>
      <ButtonRow
        isCompact
        buttons={[
          {
            variant: 'secondary',
            ...(failure === 'no_location' && accessAction ? accessAction : retryAction),
          },
          { variant: 'secondary', label: 'Compass', onPress: onOpenCompass },
        ]}
      />
    </FadeView>
  );
}
