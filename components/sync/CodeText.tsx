import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { formatCode } from '@/lib/sync/codes';

import { AppText } from '../ui/AppText';

type Props = { code: string; variant: 'readoutSmall' | 'readoutMedium' };

/** Grouped for the eye, and spelled out for a screen reader. */
export function CodeText({ code, variant }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText
      selectable
      variant={variant}
      aria-label={`Code: ${[...code].join(', ')}`}
      style={[tw`text-center`, { letterSpacing: 3 }]}
    >
      {formatCode(code)}
    </AppText>
  );
}
