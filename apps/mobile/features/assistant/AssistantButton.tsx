import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import { StyleSheet } from 'react-native';
import { IconButton, touch } from '../../ui';
import { useOpenAssistant } from './useOpenAssistant';

/** The microphone button. While navigating it is the wake button, to be hit without looking. */
export function AssistantButton({ isWake }: { isWake: boolean }) {
  const open = useOpenAssistant();
  return (
    <IconButton
      label="Voice assistant"
      icon={IconMicrophone}
      kind="floating"
      driving
      style={isWake && styles.wake}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  wake: { width: touch.blind, height: touch.blind },
});
