import type { ComponentType } from 'react';

import type { MapViewProps } from '@/types/map';

import type { AccessibilityService } from './accessibility/AccessibilityService';
import type { AppearanceService } from './appearance/AppearanceService';
import type { BackgroundLocationService } from './backgroundLocation/BackgroundLocationService';
import type { ConnectivityService } from './connectivity/ConnectivityService';
import type { DeviceService } from './device/DeviceService';
import type { FeedbackService } from './feedback/FeedbackService';
import type { FilesService } from './files/FilesService';
import type { HapticsService } from './haptics/HapticsService';
import type { HeadingService } from './heading/HeadingService';
import type { LifecycleService } from './lifecycle/LifecycleService';
import type { LinkingService } from './linking/LinkingService';
import type { LocationService } from './location/LocationService';
import type { QuickActionsService } from './quickActions/QuickActionsService';
import type { RoutingService } from './routing/RoutingService';
import type { ScreenshotService } from './screenshots/ScreenshotService';
import type { SecureStorageService } from './secureStorage/SecureStorageService';
import type { ShareService } from './share/ShareService';
import type { StorageService } from './storage/StorageService';
import type { SyncService } from './sync/SyncService';
import type { UncaughtErrorService } from './uncaughtErrors/UncaughtErrorService';
import type { WatchService } from './watch/WatchService';

/** All of the app's I/O. An entry point builds it and passes it to `<App>`. */
export type Services = {
  accessibility: AccessibilityService;
  appearance: AppearanceService;
  backgroundLocation: BackgroundLocationService;
  connectivity: ConnectivityService;
  device: DeviceService;
  feedback: FeedbackService;
  files: FilesService;
  haptics: HapticsService;
  heading: HeadingService;
  lifecycle: LifecycleService;
  linking: LinkingService;
  location: LocationService;
  /** Null in an Android build without a map key. */
  MapView: ComponentType<MapViewProps> | null;
  quickActions: QuickActionsService;
  routing: RoutingService;
  screenshots: ScreenshotService;
  secureStorage: SecureStorageService;
  share: ShareService;
  storage: StorageService;
  /** The app's store page, for "Share the app". Null when the build has none. */
  storeUrl: string | null;
  sync: SyncService;
  uncaughtErrors: UncaughtErrorService;
  /** Null on Android. */
  watch: WatchService | null;
};
