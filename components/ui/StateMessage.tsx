import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

type Props = {
  /** Usually an `IconTile` of size 48. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** An empty or error state that fills its parent. */
export function StateMessage({ illustration, title, message, children }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow justify-center gap-5 px-8 py-6`}
    >
      {illustration}
      <View style={tw`gap-2`}>
        <AppText role="heading" variant="heading" style={tw`text-[24px] leading-[29px]`}>
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
      </View>
      <View style={tw`gap-2`}>{children}</View>
    </ScrollView>
  );
}
