import type { ReactElement } from 'react';

import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import type { DeviceService } from '@/services/device/DeviceService';
import type { Appearance, MapsApp, Preferences, UnitSystem } from '@/types/preferences';

import { ListGroup } from '../ui/ListGroup';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { ControlRow } from './ControlRow';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'system', label: 'System', icon: 'circle-half-full' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

const UNIT_SEGMENTS: Segment<UnitSystem>[] = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
];

const MAPS_APP_SEGMENTS: Record<DeviceService['osName'], Segment<MapsApp>[]> = {
  ios: [
    { value: 'system', label: 'Apple Maps' },
    { value: 'google', label: 'Google Maps' },
  ],
  android: [
    { value: 'system', label: 'Google Maps' },
    { value: 'chooser', label: 'Another app' },
  ],
};

type PreferenceRowProps<Key extends keyof Preferences> = {
  preferenceKey: Key;
  label: string;
  segments: Segment<Preferences[Key]>[];
};

function PreferenceRow<Key extends keyof Preferences>({
  preferenceKey,
  label,
  segments,
}: PreferenceRowProps<Key>): ReactElement {
  const [value, setValue] = usePreference(preferenceKey);
  return (
    <ControlRow label={label}>
      <SegmentedControl label={label} segments={segments} value={value} onChange={setValue} />
    </ControlRow>
  );
}

export function PreferencesGroup(): ReactElement {
  const { osName } = useServices().device;
  return (
    <ListGroup title="Preferences">
      <PreferenceRow preferenceKey="appearance" label="Appearance" segments={APPEARANCE_SEGMENTS} />
      <PreferenceRow preferenceKey="unitSystem" label="Units" segments={UNIT_SEGMENTS} />
      <PreferenceRow
        preferenceKey="mapsApp"
        label="Maps app for voice guidance"
        segments={MAPS_APP_SEGMENTS[osName]}
      />
    </ListGroup>
  );
}
