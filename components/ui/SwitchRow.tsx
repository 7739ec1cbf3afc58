import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowContent } from './ListRow';

type Props = ListRowContent & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            thumbColor={colors.surface}
            trackColor={{ true: colors.primary, false: colors.textSecondary }}
            ios_backgroundColor={colors.textSecondary}
          />
        </View>
      }
    />
  );
}
