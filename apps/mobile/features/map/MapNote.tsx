import {
  floating,
  Icon,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  TONES,
  type IconShape,
  type Tone,
} from '../../ui';

/** A few words on the state of the map. It keeps to the side, clear of the road ahead. */
export function MapNote({ text, icon, tone }: { text: string; icon: IconShape; tone: Tone }) {
  const styles = useStyles();
  const warns = tone === 'warning';
  return (
    <Row role="status" aria-live="polite" style={[styles.note, warns && styles.warning]}>
      <Icon icon={icon} size={18} color={TONES[tone].ink} />
      <Text
        variant={warns ? 'label' : 'caption'}
        color={warns ? 'warning' : 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    ...floating,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  warning: { backgroundColor: colors.warningSoft },
  text: { flexShrink: 1 },
}));
