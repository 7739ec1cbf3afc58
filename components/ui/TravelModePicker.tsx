import type { ReactElement } from 'react';

import { TRAVEL_MODE_LABELS } from '@/constants/labels';
import { expandUnits } from '@/lib/format/quantity';
import { TRAVEL_MODES, type TravelMode } from '@/types/travel';

import type { IconName } from './Icon';
import { SegmentedControl } from './SegmentedControl';

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  drive: 'car',
  transit: 'tram',
  walk: 'walk',
};

type Props = {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
  /** Formatted durations, shown instead of the modes' names. */
  etaTexts?: Partial<Record<TravelMode, string>>;
};

export function TravelModePicker({ value, onChange, etaTexts }: Props): ReactElement {
  const segments = TRAVEL_MODES.map((mode) => {
    const name = TRAVEL_MODE_LABELS[mode];
    const etaText = etaTexts?.[mode];
    return {
      value: mode,
      icon: TRAVEL_MODE_ICONS[mode],
      label: etaText ?? name,
      accessibilityLabel: etaText ? `${name}, ${expandUnits(etaText)}` : name,
    };
  });
  return (
    <SegmentedControl label="Travel mode" segments={segments} value={value} onChange={onChange} />
  );
}
