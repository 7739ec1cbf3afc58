import type { DeviceService } from '@/services/device/DeviceService';

export function createFakeDeviceService(osName: DeviceService['osName']): DeviceService {
  return {
    modelName: osName === 'ios' ? 'iPhone 16' : 'Pixel 9',
    osName,
    osVersion: osName === 'ios' ? '26.2' : '16',
    isTablet: false,
    appVersion: '1.0.0',
    createUuid: () => crypto.randomUUID(),
  };
}
