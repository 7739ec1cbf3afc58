import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createNativeLinkingService } from '@/services/linking/createNativeLinkingService';

jest.mock('expo-linking');

const linking = jest.mocked(Linking);

beforeEach(() => jest.resetAllMocks());

it('delivers the launch URL once', () => {
  linking.getLinkingURL.mockReturnValue('geo:60,25');
  const service = createNativeLinkingService();
  const listener = jest.fn();

  service.watchIncomingUrls(listener)();
  service.watchIncomingUrls(listener);

  expect(listener.mock.calls).toEqual([['geo:60,25']]);
});

it('delivers a URL that arrived before the app listened', () => {
  const service = createNativeLinkingService();
  linking.addEventListener.mock.lastCall?.[1]({ url: 'geo:60,25' });
  const listener = jest.fn();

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
