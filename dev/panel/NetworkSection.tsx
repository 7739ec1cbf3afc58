import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SettingsStore } from '../createSettingsStore';
import type { FakeConnectivityService } from '../fakes/createFakeConnectivityService';
import { FAKE_ROUTING_MODES } from '../fakes/createFakeRoutingService';
import { ROUTING_ERROR_NAMES } from '../simulatedFailures';
import { PanelChoice, PanelSection } from './controls';

type NetworkSectionProps = { connectivity: FakeConnectivityService; settings: SettingsStore };

export function NetworkSection({ connectivity, settings }: NetworkSectionProps): ReactElement {
  const { isOnline, routing, routingError } = useStore(settings);
  return (
    <PanelSection title="Network">
      <PanelChoice
        label="Connection"
        options={['online', 'offline']}
        value={isOnline ? 'online' : 'offline'}
        onChange={(value) => connectivity.setOnline(value === 'online')}
      />
      <PanelChoice
        label="Routing"
        options={['server', 'pending', ...FAKE_ROUTING_MODES]}
        value={routing}
        onChange={(value) => settings.setState({ routing: value })}
      />
      {routing === 'failure' && (
        <PanelChoice
          label="Routing error"
          options={ROUTING_ERROR_NAMES}
          value={routingError}
          onChange={(value) => settings.setState({ routingError: value })}
        />
      )}
    </PanelSection>
  );
}
