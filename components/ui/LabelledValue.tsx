import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

type Props = { label: string; value: string; style?: StyleProp<ViewStyle> };

export function LabelledValue({ label, value, style }: Props): ReactElement {
  return (
    <View accessible style={style}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
