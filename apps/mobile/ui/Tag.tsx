import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space, TONES, type Tone } from './theme';
import { useColors } from './useTheme';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

/** A state in a word or two: Sold, Open, Toll. */
export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}

const MAX_SHOWN_COUNT = 99;

/** Shows nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const backgroundColor = useColors().accent;
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="caption" color="onAccent" centred maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function UnreadDot() {
  const backgroundColor = useColors().accent;
  return (
    <View accessible role="img" aria-label="Unread" style={[styles.dot, { backgroundColor }]} />
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  dot: { width: 11, height: 11, borderRadius: radius.pill },
  count: { minWidth: 21, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
});
