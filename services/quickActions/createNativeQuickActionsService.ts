import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import type { QuickActionIcon, QuickActionItem } from '@/types/quickAction';

import type { QuickActionsService } from './QuickActionsService';

const IOS_ICONS: Record<QuickActionIcon, QuickActions.Action['icon']> = {
  pin_here: 'symbol:mappin.and.ellipse',
  view_pins: 'symbol:list.bullet',
  hotel: 'symbol:bed.double.fill',
  car: 'symbol:car.fill',
  restaurant: 'symbol:fork.knife',
  office: 'symbol:briefcase.fill',
  other: 'symbol:mappin',
};

/** The Android icons are the resources that `androidIcons` in app.config.ts generates. */
function toNativeAction({ icon, ...item }: QuickActionItem): QuickActions.Action {
  return { ...item, icon: Platform.OS === 'ios' ? IOS_ICONS[icon] : `shortcut_${icon}` };
}

/** Call once per process: the library never clears `initial`, and its hook replays it on mount. */
export function createNativeQuickActionsService(): QuickActionsService {
  const invocations = createBufferedEmitter<string>();
  if (QuickActions.initial) invocations.emit(QuickActions.initial.id);
  QuickActions.addListener(({ id }) => invocations.emit(id));

  return {
    setItems: (items) => QuickActions.setItems(items.map(toNativeAction)),
    watchInvocations: invocations.subscribe,
  };
}
