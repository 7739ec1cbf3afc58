import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';

import { emulatePhone } from './browser/emulatePhone';
import { createPreviewServices } from './createPreviewServices';
import { createSettingsStore } from './createSettingsStore';
import { createFakeServices } from './fakes/createFakeServices';
import { Panel } from './panel/Panel';
import { seedStorage } from './samples/seedStorage';
import { consumeScenario } from './scenario';

export async function startPreview(apiUrl: string): Promise<void> {
  const { isFreshInstall, isOnboarded, pins, preferences, quickActionId, ...overrides } = consumeScenario();
  const settings = createSettingsStore();
  if (isFreshInstall) localStorage.clear();
  settings.setState(overrides);
  emulatePhone(settings);

  const fakes = createFakeServices();
  const services = createPreviewServices(apiUrl, fakes, settings);
  await seedStorage(services, { isOnboarded, pins, preferences });
  if (quickActionId) fakes.quickActions.invokeAction(quickActionId);
  registerRootComponent(() => <App services={services} />);

  const panelElement = window.parent.document.createElement('div');
  window.parent.document.getElementById('panel')?.replaceChildren(panelElement);
  createRoot(panelElement).render(<Panel apiUrl={apiUrl} fakes={fakes} settings={settings} />);
  // After a reload of the frame, the old panel would control fakes that no longer exist.
  window.addEventListener('pagehide', () => panelElement.remove());
}
