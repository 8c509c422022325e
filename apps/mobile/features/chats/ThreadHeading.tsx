import type { Conversation } from '@driver-alert/contract';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { router } from 'expo-router';
import { Avatar, Column, Icon, Row, space, Text, Touchable } from '../../ui';
import { Thumbnail } from '../photos';
import { describeSubject } from './words';

interface ThreadProps {
  conversation: Conversation;
}

/** Its subject's photo, or else the other side's initial. */
export function ThreadPicture({ conversation, size }: ThreadProps & { size: number }) {
  const { photoUrl, counterpartName } = conversation;
  if (photoUrl === null) return <Avatar name={counterpartName} size={size} />;
  return <Thumbnail url={photoUrl} size={size} />;
}

/** Leads to the thread's item, if it has one. */
export function ThreadHeading({ conversation }: ThreadProps) {
  const { itemId, counterpartName } = conversation;
  const heading = (
    <Row gap="sm" style={{ paddingVertical: space.xs }}>
      <ThreadPicture conversation={conversation} size={40} />
      <Column grow>
        <Text variant="headline" role="heading" numberOfLines={1}>
          {counterpartName}
        </Text>
        <Row>
          <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
            {describeSubject(conversation)}
          </Text>
          {itemId !== null && <Icon icon={IconChevronRight} size={14} color="muted" />}
        </Row>
      </Column>
    </Row>
  );
  if (itemId === null) return heading;
  return <Touchable onPress={() => router.push(`/market/${itemId}`)}>{heading}</Touchable>;
}
