import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { expandUnits } from '@/lib/format/quantity';
import type { StatusText } from '@/types/route';

import { AppText } from '../ui/AppText';

export function StatusLabel({ text, color }: StatusText): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText aria-label={expandUnits(text)} variant="secondary" color={color} style={tw`shrink`}>
      {text}
    </AppText>
  );
}
