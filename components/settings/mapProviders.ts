import type { DeviceService } from '@/services/device/DeviceService';

/** The company whose map react-native-maps shows on each platform. */
export const MAP_PROVIDERS: Record<DeviceService['osName'], string> = {
  ios: 'Apple',
  android: 'Google',
};
