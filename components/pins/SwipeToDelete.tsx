import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const DELETE_THRESHOLD = 110;

type Props = {
  /** Resolves with false when the row remains, which then slides back. */
  onDelete: () => Promise<boolean>;
  /** A swipe also ends in a press, which the row ignores while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
};

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { tw } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteRow(): Promise<void> {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={deleteRow}
      renderRightActions={() => (
        <View aria-hidden style={tw`flex-1 items-end justify-center bg-error`}>
          <View style={tw`items-center px-6`}>
            <Icon name="delete" color="onPrimary" />
            <AppText variant="control" color="onPrimary">
              Delete
            </AppText>
          </View>
        </View>
      )}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}
