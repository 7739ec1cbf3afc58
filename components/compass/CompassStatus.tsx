import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { CenteredMessage } from '../ui/CenteredMessage';
import { Icon, type IconName } from '../ui/Icon';
import { CompassDial } from './CompassDial';

const STATUSES = {
  arrived: {
    icon: 'check-bold',
    color: 'primary',
    title: "You've arrived",
    message: "Look around: it's close by.",
  },
  locating: {
    icon: 'crosshairs-gps',
    color: 'textSecondary',
    title: 'Finding your position…',
    message: 'This needs no signal, and is quickest under open sky.',
  },
  noAccess: {
    icon: 'map-marker-off',
    color: 'error',
    title: 'Location is off',
    message: 'The compass needs it to point the way.',
  },
} satisfies Record<string, { icon: IconName; color: ColorName; title: string; message: string }>;

/** The dial without an arrow, and the reason for that. */
export function CompassStatus({ status }: { status: keyof typeof STATUSES }): ReactElement {
  const { tw } = useTheme();
  const { icon, color, title, message } = STATUSES[status];
  return (
    <>
      <CompassDial>
        <View style={tw`h-2/5 w-2/5 items-center justify-center rounded-full bg-${color}`}>
          <Icon name={icon} size={44} color="onPrimary" />
        </View>
      </CompassDial>
      <CenteredMessage title={title} titleVariant="title" message={message} style={tw`py-1`} />
    </>
  );
}
