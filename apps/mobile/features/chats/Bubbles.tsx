import type { Conversation, Message } from '@driver-alert/contract';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import type { ReactNode } from 'react';
import { deliveryOf, useAccount, useDevice, useUser, type Write } from '../../runtime';
import { Button, Column, radius, Row, space, Text, themedStyles } from '../../ui';
import { useShowRoutes } from '../routes';

interface BubbleProps {
  text: string;
  isOwn: boolean;
  /** Under the bubble. */
  children: ReactNode;
}

function Bubble({ text, isOwn, children }: BubbleProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      <Column style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Text selectable color={isOwn ? 'onAccent' : 'text'}>
          {text}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const DELIVERY_WORDS = { sent: 'Sent', delivered: 'Delivered', read: 'Read' };

/** The time alone for today, and with its date for any other day. */
function formatSentAt(sentAt: Date, nowMs: number, locale: string) {
  const isToday = sentAt.toDateString() === new Date(nowMs).toDateString();
  return sentAt.toLocaleString(locale, {
    ...(!isToday && { month: 'short', day: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit',
  });
}

interface SentBubbleProps {
  message: Message;
  conversation: Conversation;
  nowMs: number;
}

export function SentBubble({ message, conversation, nowMs }: SentBubbleProps) {
  const { locale } = useDevice();
  const showRoutes = useShowRoutes();
  const isOwn = message.senderId === useUser().id;
  const { pickup } = message;
  return (
    <Bubble text={message.text} isOwn={isOwn}>
      {pickup && (
        <Button
          label="Navigate to pickup"
          icon={IconNavigation}
          kind="secondary"
          onPress={() => showRoutes({ ...pickup, name: `Pickup: ${conversation.subject}` })}
        />
      )}
      <Text variant="caption" color="muted">
        {formatSentAt(new Date(message.createdAt), nowMs, locale)}
        {isOwn && ` · ${DELIVERY_WORDS[deliveryOf(message, conversation)]}`}
      </Text>
    </Bubble>
  );
}

/** A message that waits in the outbox or, with a `reason`, was refused. */
export function UnsentBubble({
  write: { id, request, reason },
}: {
  write: Write<'sendMessage'> & { reason?: string };
}) {
  const { outbox } = useAccount();
  return (
    <Bubble text={request.body.text} isOwn>
      {reason === undefined ? (
        <Text variant="caption" color="warning">
          Unsent
        </Text>
      ) : (
        <>
          <Text variant="caption" color="danger">
            Not sent. {reason}
          </Text>
          <Row>
            <Button label="Delete" kind="plain" onPress={() => outbox.discard(id)} />
            <Button
              label="Try again"
              kind="plain"
              onPress={() => outbox.enqueue('sendMessage', request, { id })}
            />
          </Row>
        </>
      )}
    </Bubble>
  );
}

const useStyles = themedStyles((colors) => ({
  message: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    paddingVertical: space.xs,
  },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.lg + 4,
    backgroundColor: colors.fill,
  },
  ownBubble: { backgroundColor: colors.accent },
}));
