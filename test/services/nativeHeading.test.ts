import { delay } from 'es-toolkit';
import { watchHeadingAsync } from 'expo-location';

import { createNativeHeadingService } from '@/services/heading/createNativeHeadingService';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

const watchHeadingMock = jest.mocked(watchHeadingAsync);
const service = createNativeHeadingService();

it.each([
  [{ trueHeading: 100, magHeading: 90, accuracy: 3 }, 100, false],
  [{ trueHeading: -1, magHeading: 90, accuracy: 2 }, 90, false],
  [{ trueHeading: -8, magHeading: 5, accuracy: 2 }, 352, false],
  [{ trueHeading: 0, magHeading: 350, accuracy: 1 }, 0, true],
])('maps the reading %j to %i degrees', (reading, degrees, needsCalibration) => {
  const listener = jest.fn();
  watchHeadingMock.mockResolvedValue({ remove: jest.fn() });
  service.watchHeading(listener);

  watchHeadingMock.mock.lastCall[0](reading);

  expect(listener).toHaveBeenCalledWith({ degrees, needsCalibration });
});

it('stops the sensor when the caller unsubscribes before it has started', async () => {
  const remove = jest.fn();
  watchHeadingMock.mockResolvedValue({ remove });

  service.watchHeading(jest.fn())();
  await delay(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports nothing when the subscription is refused', async () => {
  const listener = jest.fn();
  watchHeadingMock.mockRejectedValue(new Error('Location permission is required'));

  service.watchHeading(listener)();
  await delay(0);

  expect(listener).not.toHaveBeenCalled();
});
