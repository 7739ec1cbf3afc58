import type { AppearanceService } from '@/services/appearance/AppearanceService';
import type { Appearance } from '@/types/preferences';

export type FakeAppearanceService = AppearanceService & { appearances: Appearance[] };

export function createFakeAppearanceService(): FakeAppearanceService {
  const appearances: Appearance[] = [];
  return { appearances, setAppearance: (appearance) => appearances.push(appearance) };
}
