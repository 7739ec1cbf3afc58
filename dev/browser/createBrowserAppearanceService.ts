import type { AppearanceService } from '@/services/appearance/AppearanceService';

/** Colours the status bar and the home indicator that the preview page draws over the app. */
export function createBrowserAppearanceService(): AppearanceService {
  return {
    setAppearance(appearance) {
      const colorScheme = appearance === 'system' ? null : appearance;
      window.parent.document.body.style.setProperty('--app-color-scheme', colorScheme);
    },
  };
}
