export type DeviceService = {
  /** The hardware model, such as "iPhone 15"; never the name that the owner gave the device. */
  modelName: string;
  osName: 'ios' | 'android';
  /** Such as "18.4.1". */
  osVersion: string;
  isTablet: boolean;
  appVersion: string;
  createUuid(): string;
};
