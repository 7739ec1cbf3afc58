import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { THEME_COLORS } from '@/constants/theme';
import { useDescribeSyncError, usePairingCode } from '@/hooks/sync/useSyncRequests';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { buildPairingLink, formatCountdown } from '@/lib/sync/codes';
import { SECOND_MS } from '@/lib/time';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { CardMessage } from './CardMessage';
import { CodeText } from './CodeText';

// Scanners need dark modules inside a light margin, so the dark theme does not invert them.
const QR_COLORS = { color: THEME_COLORS.light.text, backgroundColor: THEME_COLORS.light.surface };
const QR_MARGIN = 20;

export function PairingCode(): ReactElement {
  const { tw } = useTheme();
  const qrSize = useIsNarrowLayout() ? 174 : 203;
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
        <Skeleton width={qrSize} height={qrSize} />
        <Skeleton width={qrSize} height={48} />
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
      <View
        accessible
        role="img"
        aria-label="QR code that links another device"
        style={[
          tw`mb-3 rounded-control`,
          { padding: QR_MARGIN, backgroundColor: QR_COLORS.backgroundColor },
        ]}
      >
        <QRCode value={buildPairingLink(data.code)} size={qrSize} {...QR_COLORS} />
      </View>
      <AppText variant="label" color="textSecondary" style={tw`text-center`}>
        Or enter this code
      </AppText>
      <CodeText code={data.code} variant="readoutMedium" />
      <AppText variant="secondary" color="textSecondary" style={tw`tabular-nums`}>
        {`Expires in ${formatCountdown(data.expiresInSeconds - ageSeconds)}`}
      </AppText>
    </View>
  );
}
