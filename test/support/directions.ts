import { buildPin, buildPointNorth } from './builders';
import { pressControl, renderApp, type RenderOptions } from './renderApp';

type Arrange = RenderOptions['arrange'];
type ModeName = 'Drive' | 'Transit' | 'Walk';

export async function openDirections(mode: ModeName) {
  await pressControl('Pins', 'tab');
  await pressControl(/^Harbour Inn, Hotel/);
  await pressControl(mode, 'radio');
  await pressControl('Go');
}

/** Launches the app with one pin 800 m north, and opens Directions to it from Pin Detail. */
export async function renderDirections(mode: ModeName, arrange?: Arrange) {
  const services = await renderApp({ pins: [buildPin(buildPointNorth(800))], arrange });
  await openDirections(mode);
  return services;
}
