import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './Stack';
import { Text } from './Text';
import { radius } from './theme';
import { themedStyles } from './useTheme';

const TAIL_DP = 5;

interface BubbleProps {
  text: string;
  /** At the right, in blue. */
  isOwn: boolean;
  /** The last of a run points at its writer. */
  hasTail?: boolean;
  /** Under the bubble. */
  children?: ReactNode;
}

export function Bubble({ text, isOwn, hasTail, children }: BubbleProps) {
  const styles = useStyles();
  const tail = isOwn ? styles.ownTail : styles.tail;
  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn && styles.ownBubble, hasTail && tail]}>
        <Text selectable color={isOwn ? 'onAccent' : 'text'}>
          {text}
        </Text>
      </View>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { maxWidth: '85%', alignSelf: 'flex-start', alignItems: 'flex-start', paddingBottom: 3 },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.lg + 4,
    backgroundColor: colors.fill,
  },
  ownBubble: { backgroundColor: colors.accent },
  tail: { borderBottomLeftRadius: TAIL_DP },
  ownTail: { borderBottomRightRadius: TAIL_DP },
}));
