import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceService } from './DeviceService';

export function createNativeDeviceService(): DeviceService {
  return {
    modelName: Device.modelName ?? 'Unknown model',
    osName: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: Device.osVersion ?? String(Platform.Version),
    isTablet: Device.deviceType === Device.DeviceType.TABLET,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createUuid: randomUUID,
  };
}
