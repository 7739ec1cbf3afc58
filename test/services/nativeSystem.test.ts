import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Platform, Share } from 'react-native';

import { createNativeAccessibilityService } from '@/services/accessibility/createNativeAccessibilityService';
import { createNativeAppearanceService } from '@/services/appearance/createNativeAppearanceService';
import { createNativeConnectivityService } from '@/services/connectivity/createNativeConnectivityService';
import { createNativeDeviceService } from '@/services/device/createNativeDeviceService';
import { createNativeHapticsService } from '@/services/haptics/createNativeHapticsService';
import { createNativeLifecycleService } from '@/services/lifecycle/createNativeLifecycleService';
import { createNativeShareService } from '@/services/share/createNativeShareService';
import { createNativeStorageService } from '@/services/storage/createNativeStorageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-device', () => ({
  ...jest.requireActual('expo-device'),
  deviceName: "Anna's phone",
  modelName: 'Pixel 9',
}));
jest.mock('expo-haptics');
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen');

describe('storage', () => {
  it('reads values in the order of their keys, with null for a missing key', async () => {
    const storage = createNativeStorageService();
    await storage.writeItems([
      ['first', '1'],
      ['second', '2'],
    ]);

    expect(await storage.readItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
  });
});

describe('connectivity', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %j to online %j', (isConnected, expected) => {
    const listener = jest.fn();
    createNativeConnectivityService().watchOnline(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  it('disables the reachability requests', () => {
    createNativeConnectivityService();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});

describe('lifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('maps the app state %s to foreground %j', (state, expected) => {
    const listener = jest.fn();
    createNativeLifecycleService().watchForeground(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  it('subscribes to the window focus only on Android', () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();

    createNativeLifecycleService().watchWindowFocus(jest.fn());

    expect(addEventListener.mock.calls.map(([eventName]) => eventName)).toEqual(
      Platform.select({ android: ['focus'], ios: [] }),
    );
  });

  it('holds the splash screen from its creation', () => {
    createNativeLifecycleService();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  });
});

describe('appearance', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('maps %s to the colour scheme %s', (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createNativeAppearanceService().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });

  it("restyles Android's navigation bar after a change", () => {
    const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
    createNativeAppearanceService();

    addChangeListener.mock.lastCall?.[0]({ colorScheme: 'dark' });

    expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
      Platform.select({ android: [['auto']], ios: [] }),
    );
  });
});

describe('share', () => {
  it('passes the link inside the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createNativeShareService().shareText('Gym https://maps.example');

    expect(share).toHaveBeenCalledWith({ message: 'Gym https://maps.example' });
  });
});

describe('haptics', () => {
  it('plays the success notification for a success', () => {
    jest.mocked(Haptics.notificationAsync).mockResolvedValue();

    createNativeHapticsService().playHaptic('success');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('device', () => {
  it("reports the model, not the owner's name for the device", () => {
    expect(createNativeDeviceService()).toMatchObject({
      modelName: 'Pixel 9',
      osName: Platform.OS,
    });
  });
});

describe('accessibility', () => {
  it('queues announcements', () => {
    createNativeAccessibilityService().announceText('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });
});
