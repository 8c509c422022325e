import type { Conversation, Message } from '@driver-alert/contract';
import { formatDay, formatTimeOfDay, SECOND_MS } from '@driver-alert/core';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { deliveryOf, useAccount, useDevice, useIsOnline, useUser, type Write } from '../../runtime';
import { Bubble, Button, Row, space, Text } from '../../ui';
import { useShowRoutes } from '../routes';

const DELIVERY_WORDS = { sent: 'Sent', delivered: 'Delivered', read: 'Read' };

export const dayOf = (time: string | number): string => new Date(time).toDateString();

export function DayHeading({ time, nowMs }: { time: string; nowMs: number }) {
  const { locale } = useDevice();
  return (
    <Text variant="caption" color="muted" centred style={styles.day}>
      {dayOf(time) === dayOf(nowMs) ? 'Today' : formatDay(Date.parse(time), locale)}
    </Text>
  );
}

interface SentBubbleProps {
  message: Message;
  conversation: Conversation;
  endsTurn: boolean;
}

export function SentBubble({ message, conversation, endsTurn }: SentBubbleProps) {
  const { locale } = useDevice();
  const showRoutes = useShowRoutes();
  const isOwn = message.senderId === useUser().id;
  const { pickup } = message;
  return (
    <Bubble text={message.text} isOwn={isOwn} hasTail={endsTurn}>
      {pickup && (
        <Button
          label="Navigate to pickup"
          icon={IconNavigation}
          kind="secondary"
          onPress={() => showRoutes({ ...pickup, name: `Pickup: ${conversation.subject}` })}
        />
      )}
      {endsTurn && (
        <Text variant="caption" color="muted" style={styles.status}>
          {formatTimeOfDay(Date.parse(message.createdAt), locale)}
          {isOwn && ` · ${DELIVERY_WORDS[deliveryOf(message, conversation)]}`}
        </Text>
      )}
    </Bubble>
  );
}

const USUAL_SENDING_MS = 3 * SECOND_MS;

/** Every message passes through the outbox, so only one that stays there is called unsent. */
function Waiting() {
  const isOnline = useIsOnline();
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), USUAL_SENDING_MS);
    return () => clearTimeout(timer);
  }, []);
  const isSending = isOnline && !isLate;
  return (
    <Text variant="caption" color={isSending ? 'muted' : 'warning'} style={styles.status}>
      {isSending ? 'Sending…' : 'Unsent'}
    </Text>
  );
}

/** A message that waits in the outbox or, with a `reason`, was refused. */
export function UnsentBubble({
  write: { id, request, reason },
  canRetry,
}: {
  canRetry: boolean;
  write: Write<'sendMessage'> & { reason?: string };
}) {
  const { outbox } = useAccount();
  return (
    <Bubble text={request.body.text} isOwn hasTail>
      {reason === undefined ? (
        <Waiting />
      ) : (
        <>
          <Text variant="caption" color="danger">
            Not sent. {reason}
          </Text>
          <Row>
            <Button label="Delete" kind="plain" onPress={() => outbox.discard(id)} />
            {canRetry && (
              <Button
                label="Try again"
                kind="plain"
                onPress={() => outbox.enqueue('sendMessage', request, { id })}
              />
            )}
          </Row>
        </>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  day: { paddingVertical: space.sm },
});
