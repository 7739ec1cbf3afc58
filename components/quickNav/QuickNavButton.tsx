import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE, QUICK_NAV_LABELS } from '@/constants/labels';
import { useTheme } from '@/hooks/useTheme';
import { formatDuration, getDurationQuantities } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';
import type { QuickNavReadout } from '@/lib/quickNav/readout';
import type { QuickNavSlot } from '@/types/quickNav';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Readout } from '../ui/Readout';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { SLOT_ICONS } from './slotIcons';

type Props = {
  slot: QuickNavSlot;
  /** Null while loading. */
  readout: QuickNavReadout | null;
  /** Without it the button is disabled. */
  onPress?: () => void;
};

function ReadoutLines({ etaSeconds, isStale, delayText, detail }: QuickNavReadout): ReactElement {
  return (
    <>
      {etaSeconds === null ? (
        <AppText variant="readoutSmall" color="textSecondary">
          {MISSING_VALUE}
        </AppText>
      ) : (
        <Readout
          size="small"
          quantities={getDurationQuantities(etaSeconds)}
          color={isStale ? 'textSecondary' : 'text'}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {delayText ? (
          <AppText variant="caption" color="warning">
            {delayText}
          </AppText>
        ) : null}
        {delayText ? ` · ${detail}` : detail}
      </AppText>
    </>
  );
}

export function QuickNavButton({ slot, readout, onPress }: Props): ReactElement {
  const { tw } = useTheme();
  const label = QUICK_NAV_LABELS[slot];
  const etaSeconds = readout?.etaSeconds ?? null;
  const status = readout ? compact([readout.delayText, readout.detail]).join(', ') : 'Loading';
  return (
    <Touchable
      aria-label={etaSeconds === null ? label : `${label} · ${formatDuration(etaSeconds)}`}
      aria-valuetext={expandUnits(status)}
      disabled={!onPress}
      onPress={onPress}
      style={tw`grow px-3 py-2.5`}
    >
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon name={SLOT_ICONS[slot]} size={16} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      </View>
      {readout ? (
        <ReadoutLines {...readout} />
      ) : (
        <View style={tw`gap-2 py-1`}>
          <Skeleton width={64} height={26} />
          <Skeleton width={88} height={11} />
        </View>
      )}
    </Touchable>
  );
}
