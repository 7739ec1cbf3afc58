import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createNativeBackgroundLocationService } from '@/services/backgroundLocation/createNativeBackgroundLocationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function runTask(body: object) {
  const handleFixes = jest.fn();
  createNativeBackgroundLocationService().setFixHandler(handleFixes);
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  await executeTask(body as TaskManager.TaskManagerTaskBody);
  return handleFixes;
}

it('starts the defined task as a foreground service that never pauses', async () => {
  await createNativeBackgroundLocationService().startUpdates();

  const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

it.each([
  [true, 1],
  [false, 0],
])('stops a task whose started state is %s with %d calls', async (isStarted, callCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isStarted);

  await createNativeBackgroundLocationService().stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

it('passes the locations of the task as fixes', async () => {
  const location = { coords: { latitude: 60.1, longitude: 24.9, accuracy: 8 }, timestamp: 5 };

  const handleFixes = await runTask({ data: { locations: [location] }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([
    { lat: 60.1, lon: 24.9, accuracyMeters: 8, timestampMs: 5 },
  ]);
});

it('calls the handler without fixes after an error, so that it checks the timeout', async () => {
  expect(await runTask({ data: null, error: { code: 0, message: 'No fix' } })).toHaveBeenCalledWith(
    [],
  );
});
