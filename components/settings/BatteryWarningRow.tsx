import type { ReactElement } from 'react';

import { InfoRow } from './InfoRow';

export function BatteryWarningRow(): ReactElement {
  return (
    <InfoRow
      icon="battery-alert"
      color="accent"
      title="Trips use more battery"
      body="Background location can drain the battery heavily. Pinward uses it only during a trip that you start."
    />
  );
}
