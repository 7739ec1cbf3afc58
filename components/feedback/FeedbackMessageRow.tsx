import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FEEDBACK_CATEGORY_LABELS } from '@/constants/feedback';
import type { ColorName } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useEnvironment';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/date';
import type { FeedbackMessage, FeedbackStatus } from '@/types/feedback';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

const STATUS_COLORS: Record<FeedbackStatus, ColorName> = {
  queued: 'warning',
  sent: 'success',
  failed: 'error',
};

type Props = { message: FeedbackMessage; onEdit: () => void };

function UnsentMessageFooter({ message, onEdit }: Props): ReactElement {
  const { tw } = useTheme();
  const { dialog, feedback, toasts } = useStores();
  const queuedText = useIsOnline()
    ? 'Pinward keeps trying until it arrives.'
    : "Sends when you're back online.";
  const hasFailed = message.status === 'failed';

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialog.requestConfirmation({
      title: 'Delete this message?',
      message: 'Pinward will stop trying to send it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) feedback.deleteMessage(message).catch(toasts.showWriteError);
  }

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <AppText variant="caption" color={STATUS_COLORS[message.status]} style={tw`flex-1`}>
        {hasFailed
          ? 'Not accepted. Check any email address or screenshot, then send it again.'
          : queuedText}
      </AppText>
      {hasFailed && (
        <IconButton variant="inset" icon="pencil" label="Edit message" onPress={onEdit} />
      )}
      <IconButton
        variant="inset"
        icon="delete"
        label="Delete message"
        onPress={() => void confirmDelete()}
      />
    </View>
  );
}

export function FeedbackMessageRow({ message, onEdit }: Props): ReactElement {
  const { category, createdAt, status, text } = message;
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5 border-t border-border p-3`}>
      <View accessible style={tw`gap-1.5`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <AppText variant="caption" color="textSecondary">
            {`${FEEDBACK_CATEGORY_LABELS[category]} · ${formatDate(Date.parse(createdAt))}`}
          </AppText>
          <Tag label={status} color={STATUS_COLORS[status]} />
        </View>
        <AppText numberOfLines={3}>{text}</AppText>
      </View>
      {status !== 'sent' && <UnsentMessageFooter message={message} onEdit={onEdit} />}
    </View>
  );
}
