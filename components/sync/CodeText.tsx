import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { formatCode } from '@/lib/sync/codes';

import { AppText } from '../ui/AppText';

type Props = { code: string; fontSize: number };

/** Grouped for the eye, and spelled out for a screen reader. */
export function CodeText({ code, fontSize }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText
      selectable
      variant="readoutMedium"
      aria-label={`Code: ${[...code].join(', ')}`}
      style={[
        tw`text-center`,
        { fontSize, lineHeight: fontSize * 1.3, letterSpacing: fontSize / 12 },
      ]}
    >
      {formatCode(code)}
    </AppText>
  );
}
