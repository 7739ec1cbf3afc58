import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createNativeLinkingService } from '@/services/linking/createNativeLinkingService';

jest.mock('expo-linking');

const linking = jest.mocked(Linking);

beforeEach(() => {
  jest.resetAllMocks();
  linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
});

it('delivers the launch URL once', () => {
  linking.getLinkingURL.mockReturnValue('geo:60,25');
  const service = createNativeLinkingService();
  const listener = jest.fn();

  service.watchIncomingUrls(listener)();
  service.watchIncomingUrls(listener);

  expect(listener.mock.calls).toEqual([['geo:60,25']]);
});

it('delivers the URL of an activity that starts in a running process', () => {
  const service = createNativeLinkingService();
  service.watchIncomingUrls(jest.fn())();
  linking.getLinkingURL.mockReturnValue('geo:60,25');
  const listener = jest.fn();

  service.watchIncomingUrls(listener);

  expect(listener.mock.calls).toEqual([['geo:60,25']]);
});

it('delivers the URL of an event once', () => {
  const service = createNativeLinkingService();
  const listener = jest.fn();
  const unsubscribe = service.watchIncomingUrls(listener);
  linking.getLinkingURL.mockReturnValue('geo:60,25');

  linking.addEventListener.mock.lastCall?.[1]({ url: 'geo:60,25' });
  unsubscribe();
  service.watchIncomingUrls(listener);

  expect(listener.mock.calls).toEqual([['geo:60,25']]);
});

it('rejects when no app handles a URL', async () => {
  linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(createNativeLinkingService().openUrl('geo:60,25')).rejects.toThrow('No Activity');
});

it('sends the location settings intent only on Android', async () => {
  await createNativeLinkingService().openLocationSettings();

  expect(linking.sendIntent.mock.calls).toEqual(
    Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
  );
});
