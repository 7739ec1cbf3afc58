import type { ReactElement } from 'react';

import type { SettingsStore } from '../createSettingsStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { CompassSection } from './CompassSection';
import { LinksSection } from './LinksSection';
import { LocationSection } from './LocationSection';
import { NetworkSection } from './NetworkSection';
import { OutputSections } from './OutputSections';
import { PhoneSection } from './PhoneSection';
import { QuickActionsSection } from './QuickActionsSection';
import { TrafficSection } from './TrafficSection';
import { WatchSection } from './WatchSection';

type PanelProps = { apiUrl: string; fakes: FakeServices; settings: SettingsStore };

export function Panel({ apiUrl, fakes, settings }: PanelProps): ReactElement {
  return (
    <>
      <PhoneSection lifecycle={fakes.lifecycle} settings={settings} />
      <LocationSection lifecycle={fakes.lifecycle} location={fakes.location} />
      <NetworkSection connectivity={fakes.connectivity} settings={settings} />
      <TrafficSection apiUrl={apiUrl} lifecycle={fakes.lifecycle} />
      <QuickActionsSection quickActions={fakes.quickActions} />
      <CompassSection heading={fakes.heading} />
      <LinksSection linking={fakes.linking} />
      {fakes.watch ? <WatchSection watch={fakes.watch} location={fakes.location} /> : null}
      <OutputSections linking={fakes.linking} share={fakes.share} />
    </>
  );
}
