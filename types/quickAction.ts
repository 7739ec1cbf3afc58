import type { PinType } from './pin';

export type QuickActionIcon = 'pin_here' | 'view_pins' | PinType;

/** An entry of the app icon's menu. `id` alone identifies what it does. */
export type QuickActionItem = {
  id: string;
  title: string;
  /** Only iOS shows it. */
  subtitle: string | null;
  icon: QuickActionIcon;
};
