import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useAccount } from '../../runtime';
import { IconButton, IconDisc, radius, themedStyles } from '../../ui';
import { usePermission } from '../permissions';

const PULSE = {
  animationName: { from: { transform: [{ scale: 1.05 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Its halo shows, from the corner of the eye, that the app is listening. */
export function Microphone({ isListening }: { isListening: boolean }) {
  const styles = useStyles();
  const { assistant } = useAccount();
  const isStill = useReducedMotion();
  if (usePermission('microphone').state !== 'granted') {
    return <IconDisc icon={IconMicrophoneOff} size={48} />;
  }
  return (
    <View>
      {isListening && <Animated.View style={[styles.halo, !isStill && PULSE]} />}
      <IconButton
        label={isListening ? 'Stop listening' : 'Speak'}
        icon={IconMicrophone}
        kind={isListening ? 'primary' : 'secondary'}
        driving
        onPress={isListening ? assistant.takeText : assistant.listen}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    opacity: 0.25,
    backgroundColor: colors.accent,
    transform: [{ scale: 1.25 }],
  },
}));
