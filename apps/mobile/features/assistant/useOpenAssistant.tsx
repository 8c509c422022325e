import { useCallback } from 'react';
import { useAccount } from '../../runtime';
import { openMapSheet } from '../map';
import { usePermission } from '../permissions';
import { AssistantSheet } from './AssistantSheet';

/** Opens the assistant listening or, with no microphone to be had, waiting for text. */
export function useOpenAssistant(): () => void {
  const { assistant } = useAccount();
  const { ask } = usePermission('microphone');
  return useCallback(() => {
    void ask().then((canListen) => {
      if (canListen) assistant.listen();
      else assistant.takeText();
      openMapSheet(<AssistantSheet />, { closesItself: true });
    });
  }, [assistant, ask]);
}
