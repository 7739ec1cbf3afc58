import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { StackParams } from './routes';

/** For hooks that run outside a screen. Pass `{ pop: true }` when navigating to `Tabs`. */
export function useRootNavigation(): NavigationProp<StackParams> {
  return useNavigation<NavigationProp<StackParams>>();
}
