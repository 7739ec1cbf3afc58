import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../fakes/createFakeServices';
import { restartApp } from '../scenario';
import { PanelButton, PanelChoice, PanelSection } from './controls';

const START_KINDS = ['warm', 'cold'] as const;

/** The menu of a long press on the app icon. */
export function QuickActionsSection({
  quickActions,
}: Pick<FakeServices, 'quickActions'>): ReactElement {
  const { items } = useStore(quickActions.state);
  const [startKind, setStartKind] = useState<(typeof START_KINDS)[number]>('warm');

  function invokeAction(actionId: string): void {
    if (startKind === 'warm') quickActions.invokeAction(actionId);
    else restartApp({ quickActionId: actionId });
  }

  return (
    <PanelSection title="Quick actions">
      <PanelChoice label="Start" options={START_KINDS} value={startKind} onChange={setStartKind} />
      {items.map(({ id, title }) => (
        <PanelButton key={id} label={title} onClick={() => invokeAction(id)} />
      ))}
    </PanelSection>
  );
}
