import { pickBy } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';
import { createNativeStorageService } from '@/services/storage/createNativeStorageService';

import { emulatePhone } from './browser/emulatePhone';
import { createPreviewServices } from './createPreviewServices';
import { createSettingsStore } from './createSettingsStore';
import { createFakeServices } from './fakes/createFakeServices';
import { Panel } from './panel/Panel';
import { seedStorage } from './samples/seedStorage';
import { consumeScenario } from './scenario';

export async function startPreview(apiUrl: string): Promise<void> {
  const scenario = consumeScenario();
  const { hasMap = true, isFreshInstall, quickActionId } = scenario;
  const settings = createSettingsStore();
  if (isFreshInstall) localStorage.clear();
  settings.setState(pickBy(scenario, (_value, key) => key in settings.getState()));
  emulatePhone(settings);

  const fakes = createFakeServices();
  const services = createPreviewServices(apiUrl, fakes, settings);
  if (!hasMap) services.MapView = null;
  // Seeding is exempt from simulated storage failures.
  await seedStorage({ ...services, storage: createNativeStorageService() }, scenario);
  if (quickActionId) fakes.quickActions.invokeAction(quickActionId);
  registerRootComponent(() => <App services={services} />);

  const panelElement = window.parent.document.createElement('div');
  window.parent.document.getElementById('panel')?.replaceChildren(panelElement);
  createRoot(panelElement).render(<Panel apiUrl={apiUrl} fakes={fakes} settings={settings} />);
  // After a reload of the frame, the old panel would control fakes that no longer exist.
  window.addEventListener('pagehide', () => panelElement.remove());
}
