import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../fakes/createFakeServices';
import { PanelSection } from './controls';

type OutputListProps = { title: string; entries: readonly string[] };

function OutputList({ title, entries }: OutputListProps): ReactElement {
  return (
    <PanelSection title={title}>
      {entries.length === 0 && <p>Nothing yet.</p>}
      <ol>
        {entries.map((entry, index) => (
          <li key={index}>{entry}</li>
        ))}
      </ol>
    </PanelSection>
  );
}

/** Lists what a phone would have passed to the share sheet or to another app. */
export function OutputSections({
  linking,
  share,
}: Pick<FakeServices, 'linking' | 'share'>): ReactElement {
  const { messages } = useStore(share.state);
  const { openedUrls } = useStore(linking.state);
  return (
    <>
      <OutputList title="Shared" entries={messages} />
      <OutputList title="Handed off" entries={openedUrls} />
    </>
  );
}
