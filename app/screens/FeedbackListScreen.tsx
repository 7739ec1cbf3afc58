import type { ReactElement } from 'react';

import { FeedbackMessageRow } from '@/components/feedback/FeedbackMessageRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFeedbackMessages } from '@/hooks/feedback/useFeedbackMessages';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ScreenProps } from '../navigation/routes';

export function FeedbackListScreen({ navigation }: ScreenProps<'FeedbackList'>): ReactElement {
  const messages = useFeedbackMessages();
  const [latestMessage] = messages;
  useAnnouncement(latestMessage ? `Latest message: ${latestMessage.status}` : null);

  return (
    <ScrollScreen
      title="Your feedback"
      onBack={navigation.goBack}
      footer={
        <Button icon="pencil" label="New message" onPress={() => navigation.navigate('Feedback')} />
      }
    >
      <AppText color="textSecondary">
        {latestMessage
          ? 'Thank you for writing. If you left an email address, any reply goes there.'
          : 'No messages. Write to us with an idea, a question or a bug.'}
      </AppText>
      {messages.length > 0 && (
        <ListGroup>
          {messages.map((message) => (
            <FeedbackMessageRow
              key={message.id}
              message={message}
              onEdit={() => navigation.navigate('Feedback', { failedMessageId: message.id })}
            />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
