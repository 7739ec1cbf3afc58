import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SettingsStore } from '../createSettingsStore';
import type { FakeLifecycleService } from '../fakes/createFakeLifecycleService';
import { PHONE_SIZES, restartApp, TEXT_SIZES } from '../scenario';
import { STORAGE_FAILURES } from '../simulatedFailures';
import { PanelButton, PanelChoice, PanelSection } from './controls';

type PhoneSectionProps = { lifecycle: FakeLifecycleService; settings: SettingsStore };

export function PhoneSection({ lifecycle, settings }: PhoneSectionProps): ReactElement {
  const { size, storageFailure, textSize } = useStore(settings);
  const { isForeground } = useStore(lifecycle.state);
  return (
    <PanelSection title="Phone">
      <PanelButton label="Add sample pins" onClick={() => restartApp({ pins: 'sample' })} />
      <PanelButton label="Fill to 10,000 pins" onClick={() => restartApp({ pins: 'maximum' })} />
      <PanelButton label="Restart app" onClick={() => restartApp()} />
      <PanelButton
        label="Reinstall app"
        onClick={() => restartApp({ isFreshInstall: true, access: 'undetermined' })}
      />
      <PanelChoice
        label="App state"
        options={['foreground', 'background']}
        value={isForeground ? 'foreground' : 'background'}
        onChange={(value) => lifecycle.setForeground(value === 'foreground')}
      />
      <PanelChoice
        label="Screen size"
        options={PHONE_SIZES}
        value={size}
        onChange={(value) => settings.setState({ size: value })}
      />
      <PanelChoice
        label="Text size"
        options={TEXT_SIZES}
        value={textSize}
        onChange={(value) => settings.setState({ textSize: value })}
      />
      <PanelChoice
        label="Storage failure"
        options={STORAGE_FAILURES}
        value={storageFailure}
        onChange={(value) => settings.setState({ storageFailure: value })}
      />
    </PanelSection>
  );
}
