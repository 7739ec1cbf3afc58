import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FAKE_SENSOR_STATUSES, type FakeHeadingService } from '../fakes/createFakeHeadingService';
import { PanelChoice, PanelSection } from './controls';

export function CompassSection({ heading }: { heading: FakeHeadingService }): ReactElement {
  const { degrees, sensorStatus } = useStore(heading.state);
  return (
    <PanelSection title="Compass">
      <PanelChoice
        label="Magnetometer"
        options={FAKE_SENSOR_STATUSES}
        value={sensorStatus}
        onChange={(value) => heading.state.setState({ sensorStatus: value })}
      />
      <input
        type="range"
        aria-label="Heading"
        max={359}
        value={degrees}
        onChange={(event) => heading.state.setState({ degrees: event.target.valueAsNumber })}
      />
      <output>{degrees}°</output>
    </PanelSection>
  );
}
