import { Appearance } from 'react-native';

import type { AppearanceService } from './AppearanceService';

export function createNativeAppearanceService(): AppearanceService {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
