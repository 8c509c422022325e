import { useEffect } from 'react';
import { BackToMap } from '../account';
import { useOpenAssistant } from './useOpenAssistant';

/** What a phone's shortcut or own voice assistant opens, to start ours with no touch at all. */
export function AssistantLink() {
  const open = useOpenAssistant();
  // As it leaves, since a question about the microphone would go with this screen.
  useEffect(() => open, [open]);
  return <BackToMap />;
}
