import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import { StyleSheet } from 'react-native';
import { floating, IconButton } from '../../ui';
import { useMapSheet } from '../map';
import { useOpenAssistant } from './useOpenAssistant';

const WAKE_BUTTON_DP = 80;

/** The microphone button. While navigating it is the wake button, to be hit without looking. */
export function AssistantButton({ isWake }: { isWake: boolean }) {
  const open = useOpenAssistant();
  // A sheet needs its room on a small screen.
  if (useMapSheet()) return null;
  return (
    <IconButton
      label="Voice assistant"
      icon={IconMicrophone}
      kind={isWake ? 'primary' : 'floating'}
      driving
      style={isWake && styles.wake}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({
  wake: { ...floating, width: WAKE_BUTTON_DP, height: WAKE_BUTTON_DP },
});
