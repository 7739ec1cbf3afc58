import type { QuickNavSlot } from '@/types/quickNav';

import type { IconName } from '../ui/Icon';

export const SLOT_ICONS: Record<QuickNavSlot, IconName> = { home: 'home', work: 'briefcase' };
