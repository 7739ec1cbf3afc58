import { createNativeAccessibilityService } from './accessibility/createNativeAccessibilityService';
import { createApiClient } from './api/createApiClient';
import { createNativeAppearanceService } from './appearance/createNativeAppearanceService';
import { createNativeBackgroundLocationService } from './backgroundLocation/createNativeBackgroundLocationService';
import { createNativeConnectivityService } from './connectivity/createNativeConnectivityService';
import { createNativeDeviceService } from './device/createNativeDeviceService';
import { createHttpFeedbackService } from './feedback/createHttpFeedbackService';
import { createNativeFilesService } from './files/createNativeFilesService';
import { createNativeHapticsService } from './haptics/createNativeHapticsService';
import { createNativeHeadingService } from './heading/createNativeHeadingService';
import { createNativeLifecycleService } from './lifecycle/createNativeLifecycleService';
import { createNativeLinkingService } from './linking/createNativeLinkingService';
import { createNativeLocationService } from './location/createNativeLocationService';
import { getNativeMapView } from './map/NativeMapView';
import { createNativeQuickActionsService } from './quickActions/createNativeQuickActionsService';
import { createHttpRoutingService } from './routing/createHttpRoutingService';
import { createNativeScreenshotService } from './screenshots/createNativeScreenshotService';
import { createNativeSecureStorageService } from './secureStorage/createNativeSecureStorageService';
import type { Services } from './Services';
import { createNativeShareService } from './share/createNativeShareService';
import { createNativeStorageService } from './storage/createNativeStorageService';
import { createHttpSyncService } from './sync/createHttpSyncService';
import { createNativeUncaughtErrorService } from './uncaughtErrors/createNativeUncaughtErrorService';
import { createNativeWatchService } from './watch/createNativeWatchService';

type Config = { apiUrl: string; storeUrl: string | null };

export function createNativeServices({ apiUrl, storeUrl }: Config): Services {
  const apiClient = createApiClient(apiUrl);
  return {
    accessibility: createNativeAccessibilityService(),
    appearance: createNativeAppearanceService(),
    backgroundLocation: createNativeBackgroundLocationService(),
    connectivity: createNativeConnectivityService(),
    device: createNativeDeviceService(),
    feedback: createHttpFeedbackService(apiClient),
    files: createNativeFilesService(),
    haptics: createNativeHapticsService(),
    heading: createNativeHeadingService(),
    lifecycle: createNativeLifecycleService(),
    linking: createNativeLinkingService(),
    location: createNativeLocationService(),
    MapView: getNativeMapView(),
    quickActions: createNativeQuickActionsService(),
    routing: createHttpRoutingService(apiClient),
    screenshots: createNativeScreenshotService(),
    secureStorage: createNativeSecureStorageService(),
    share: createNativeShareService(),
    storage: createNativeStorageService(),
    storeUrl,
    sync: createHttpSyncService(apiClient),
    uncaughtErrors: createNativeUncaughtErrorService(),
    watch: createNativeWatchService(),
  };
}
