import { MAX_UTTERANCE_LENGTH } from '@driver-alert/core';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { useState } from 'react';
import { useAccount } from '../../runtime';
import { IconButton, Input } from '../../ui';

/** What is typed here is taken just as if it had been said. */
export function RequestField() {
  const { assistant } = useAccount();
  const [text, setText] = useState('');
  const request = text.trim();

  function send() {
    if (!request) return;
    assistant.submit(request);
    setText('');
  }

  return (
    <Input
      label="Type a request"
      placeholder="Type a request"
      shape="pill"
      autoFocus
      enterKeyHint="send"
      maxLength={MAX_UTTERANCE_LENGTH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={send}
      trailing={<IconButton label="Send" icon={IconArrowUp} disabled={!request} onPress={send} />}
    />
  );
}
