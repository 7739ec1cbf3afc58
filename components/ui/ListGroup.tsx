import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** Each child draws its own top border (`border-t border-border`); the first one is clipped. */
export function ListGroup({ title, footnote, children }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {title ? (
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
      ) : null}
      <Card style={tw`overflow-hidden`}>
        <View style={tw`-mt-px`}>{children}</View>
      </Card>
      {footnote ? (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
