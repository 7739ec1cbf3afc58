import type { DeviceService } from '@/services/device/DeviceService';
import type { Services } from '@/services/Services';

import { createFakeAccessibilityService } from './createFakeAccessibilityService';
import { createFakeAppearanceService } from './createFakeAppearanceService';
import { createFakeBackgroundLocationService } from './createFakeBackgroundLocationService';
import { createFakeConnectivityService } from './createFakeConnectivityService';
import { createFakeDeviceService } from './createFakeDeviceService';
import { createFakeFeedbackService } from './createFakeFeedbackService';
import { createFakeFilesService } from './createFakeFilesService';
import { createFakeHapticsService } from './createFakeHapticsService';
import { createFakeHeadingService } from './createFakeHeadingService';
import { createFakeLifecycleService } from './createFakeLifecycleService';
import { createFakeLinkingService } from './createFakeLinkingService';
import { createFakeLocationService } from './createFakeLocationService';
import { createFakeQuickActionsService } from './createFakeQuickActionsService';
import { createFakeRoutingService } from './createFakeRoutingService';
import { createFakeScreenshotService } from './createFakeScreenshotService';
import { createFakeSecureStorageService } from './createFakeSecureStorageService';
import { createFakeShareService } from './createFakeShareService';
import { createFakeStorageService } from './createFakeStorageService';
import { createFakeSyncService } from './createFakeSyncService';
import { createFakeUncaughtErrorService } from './createFakeUncaughtErrorService';
import { createFakeWatchService } from './createFakeWatchService';

/** `Services` with each fake's controls. */
export type FakeServices = ReturnType<typeof createFakeServices>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- FakeServices is inferred from the result.
export function createFakeServices(
  osName: DeviceService['osName'] = 'ios',
  MapView: Services['MapView'] = null,
) {
  return {
    accessibility: createFakeAccessibilityService(),
    appearance: createFakeAppearanceService(),
    backgroundLocation: createFakeBackgroundLocationService(),
    connectivity: createFakeConnectivityService(),
    device: createFakeDeviceService(osName),
    feedback: createFakeFeedbackService(),
    files: createFakeFilesService(),
    haptics: createFakeHapticsService(),
    heading: createFakeHeadingService(),
    lifecycle: createFakeLifecycleService(),
    linking: createFakeLinkingService(),
    location: createFakeLocationService(),
    MapView,
    quickActions: createFakeQuickActionsService(),
    routing: createFakeRoutingService(),
    screenshots: createFakeScreenshotService(),
    secureStorage: createFakeSecureStorageService(),
    share: createFakeShareService(),
    storage: createFakeStorageService(),
    storeUrl: 'https://store.example/pinward',
    sync: createFakeSyncService(),
    uncaughtErrors: createFakeUncaughtErrorService(),
    watch: osName === 'ios' ? createFakeWatchService() : null,
  } satisfies Services;
}
