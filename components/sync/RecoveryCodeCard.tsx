import type { ReactElement } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/date';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardMessage } from './CardMessage';
import { CodeText } from './CodeText';

/** The server stores only a hash, so `code` is known only right after its creation. */
type Props = { code?: string; createdAt?: string | null };

export function RecoveryCodeCard({ code, createdAt }: Props): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout(375);
  const texts = createdAt
    ? {
        title: `Created ${formatDate(Date.parse(createdAt))}`,
        message:
          "It can't be shown again. Replace it if you've lost it or someone else has seen it.",
      }
    : {
        title: 'Create it before you need it',
        message: "It's shown once. Write it down or keep it in a password manager.",
      };

  return (
    <Card style={tw`min-h-52 justify-center gap-2 px-4 py-6`}>
      {code ? (
        <>
          <AppText variant="label" color="textSecondary" style={tw`text-center`}>
            Your recovery code
          </AppText>
          <CodeText code={code} fontSize={isNarrow ? 22 : 27} />
        </>
      ) : (
        <CardMessage icon="key-variant" color="primary" {...texts} />
      )}
    </Card>
  );
}
