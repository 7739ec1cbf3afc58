import * as Location from 'expo-location';

import { createNativeLocationService } from '@/services/location/createNativeLocationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const service = createNativeLocationService();
const GRANTED = { status: 'granted', granted: true };

it.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, true, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, true, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, true, 'denied'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ ...GRANTED, ios: { accuracy: 'full' } }, true, 'precise'],
  [GRANTED, false, 'disabled'],
])(
  'maps the permission %j with location enabled %j to %s',
  async (permission, isEnabled, expected) => {
    location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await service.getAccess()).toBe(expected);
  },
);

it('watches with high accuracy, no distance filter and no settings dialog', async () => {
  await service.watchPosition(jest.fn());

  expect(location.watchPositionAsync.mock.lastCall?.[0]).toMatchObject({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('removes the native subscription', async () => {
  const remove = jest.fn();
  location.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = await service.watchPosition(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it.each([
  [12, 12],
  [0, null],
  [-1, null],
])('maps a position with accuracy %d to a fix with %j', async (accuracy, accuracyMeters) => {
  location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 60, longitude: 25, accuracy },
    timestamp: 1000,
  });

  expect(await service.getLastKnownFix()).toEqual({
    lat: 60,
    lon: 25,
    accuracyMeters,
    timestampMs: 1000,
  });
});
