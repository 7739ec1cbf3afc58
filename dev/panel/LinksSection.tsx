import { type ReactElement, useState } from 'react';

import type { FakeLinkingService } from '../fakes/createFakeLinkingService';
import { PanelButton, PanelSection } from './controls';

const SAMPLE_URL = 'pinward://place?lat=60.16749&lon=24.94770&name=Esplanade+Kiosk&type=restaurant';

export function LinksSection({ linking }: { linking: FakeLinkingService }): ReactElement {
  const [url, setUrl] = useState(SAMPLE_URL);
  return (
    <PanelSection title="Incoming link">
      <input aria-label="Link URL" value={url} onChange={(event) => setUrl(event.target.value)} />
      <PanelButton label="Open link" onClick={() => linking.receiveUrl(url)} />
    </PanelSection>
  );
}
