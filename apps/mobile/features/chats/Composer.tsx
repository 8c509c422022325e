import { LIMITS, messageTextSchema, type Conversation } from '@driver-alert/contract';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../runtime';
import { Banner, Column, confirm, IconButton, Input, Row } from '../../ui';
import { usePermission } from '../permissions';
import { describeClosing } from './words';

export function Composer({ conversation }: { conversation: Conversation }) {
  const { id, itemId, ownerId, counterpartName } = conversation;
  const { chats } = useAccount();
  const isSeller = ownerId === useUser().id && itemId !== null;
  const notifications = usePermission('notifications');
  const typed = useStore(chats.drafts, (drafts) => drafts[id] ?? '');
  const text = messageTextSchema.safeParse(typed);

  if (conversation.closed) return <Banner text={describeClosing(conversation)} />;

  function send() {
    if (!text.success) return;
    chats.send(id, text.data);
    chats.drafts.setState({ [id]: undefined });
    void notifications.offer();
  }

  async function sendPickup() {
    const question = {
      title: 'Send the pickup point?',
      message: `${counterpartName} will see exactly where it is.`,
      confirmLabel: 'Send it',
    };
    if (await confirm(question)) chats.send(id, "Here's the pickup point.", true);
  }

  return (
    <>
      {typed.length > LIMITS.messageLength && text.error && (
        <Banner tone="danger" text={text.error.issues[0]?.message ?? ''} />
      )}
      <Row gap="sm" style={styles.bar}>
        {isSeller && (
          <IconButton
            label="Send the pickup point"
            icon={IconMapPin}
            kind="secondary"
            onPress={() => void sendPickup()}
          />
        )}
        <Column grow>
          <Input
            label="Message"
            placeholder="Message"
            shape="pill"
            // In a browser, Enter sends. A phone's keyboard makes a new line.
            multiline={Platform.OS !== 'web'}
            // eslint-disable-next-line @typescript-eslint/no-deprecated -- The browser's input has no `submitBehavior`.
            blurOnSubmit={false}
            value={typed}
            onChangeText={(next) => chats.drafts.setState({ [id]: next || undefined })}
            onSubmitEditing={send}
            style={styles.input}
          />
        </Column>
        <IconButton
          label="Send"
          icon={IconArrowUp}
          kind="primary"
          disabled={!text.success}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { alignItems: 'flex-end' }, input: { maxHeight: 140 } });
