import axios from 'axios';
import { type ReactElement, useState } from 'react';

import type { FakeLifecycleService } from '../fakes/createFakeLifecycleService';
import { shownRouteStore } from '../map/recordShownRoute';
import { PanelChoice, PanelSection } from './controls';

const CONDITIONS = ['clear', 'congested', 'closed'];

type TrafficSectionProps = { apiUrl: string; lifecycle: FakeLifecycleService };

/** Makes the dev server's traffic feeds slow or close the middle of the route on the screen. */
export function TrafficSection({ apiUrl, lifecycle }: TrafficSectionProps): ReactElement {
  const [appliedCondition, setAppliedCondition] = useState('');
  const [status, setStatus] = useState<string | null>(null);

  async function applyCondition(condition: string): Promise<void> {
    const { geometry } = shownRouteStore.getState();
    if (!geometry && condition !== 'clear') return setStatus('Open drive directions first.');
    setStatus('Waiting for the worker to read the feed…');
    await axios.post(`${apiUrl}/dev/traffic`, { condition, geometry });
    setAppliedCondition(condition);
    setStatus(null);
    // A return to the foreground refreshes the route without the wait for the next poll.
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
  }

  return (
    <PanelSection title="Traffic">
      <PanelChoice
        label="Shown route"
        options={CONDITIONS}
        value={appliedCondition}
        onChange={(condition) => applyCondition(condition).catch((error) => setStatus(`${error}`))}
      />
      {status && <p>{status}</p>}
    </PanelSection>
  );
}
