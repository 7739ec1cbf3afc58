import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDescribeSyncError, usePairingCode } from '@/hooks/sync/useSyncRequests';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { buildPairingLink, formatCountdown } from '@/lib/sync/codes';
import { SECOND_MS } from '@/lib/time';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { QrCode } from '../ui/QrCode';
import { Skeleton } from '../ui/Skeleton';
import { CardMessage } from './CardMessage';
import { CodeText } from './CodeText';

export function PairingCode(): ReactElement {
  const { tw } = useTheme();
  const { data, dataUpdatedAt, error, isFetching, refetch } = usePairingCode();
  const describeError = useDescribeSyncError();
  const ageSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - dataUpdatedAt) / SECOND_MS));

  if (error && !isFetching) {
    return (
      <CardMessage
        icon="cloud-off-outline"
        title="Couldn't get a code"
        message={describeError(error)}
      >
        <Button label="Try again" icon="refresh" onPress={refetch} style={tw`px-6`} />
      </CardMessage>
    );
  }
  if (!data || isFetching) {
    return (
      <View accessible aria-busy aria-label="Getting a code" style={tw`items-center gap-8`}>
        <Skeleton width={200} height={200} />
        <Skeleton width={200} height={48} />
      </View>
    );
  }
  if (ageSeconds >= data.expiresInSeconds) {
    return (
      <CardMessage
        icon="timer-off-outline"
        title="This code has expired"
        message="Each code works once, for 5 minutes."
      >
        <Button label="Get a new code" icon="refresh" onPress={refetch} style={tw`px-6`} />
      </CardMessage>
    );
  }
  return (
    <View style={tw`items-center`}>
      <QrCode value={buildPairingLink(data.code)} label="QR code that links another device" />
      <AppText variant="label" color="textSecondary" style={tw`mt-3 text-center`}>
        Or enter this code
      </AppText>
      <CodeText code={data.code} fontSize={40} />
      <AppText variant="secondary" color="textSecondary" style={tw`tabular-nums`}>
        {`Expires in ${formatCountdown(data.expiresInSeconds - ageSeconds)}`}
      </AppText>
    </View>
  );
}
