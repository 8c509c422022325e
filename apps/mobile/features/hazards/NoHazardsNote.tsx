import { bboxAround, bboxContains } from '@driver-alert/core';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useStore } from 'zustand';
import { useAccount, useHere, useIsOnline, useSetting } from '../../runtime';
import { floating, Icon, radius, Row, space, Text, themedStyles } from '../../ui';
import { useIsInTown } from '../map';

const NEARBY_M = 2000;

/** Said only while it is known to be true: never on old or missing data. */
export function NoHazardsNote() {
  const styles = useStyles();
  const [layers] = useSetting('layers');
  const isOnline = useIsOnline();
  const isInTown = useIsInTown();
  const around = bboxAround(useHere(), NEARBY_M);
  const isClear = useStore(
    useAccount().nearby.hazards,
    ({ things, isLoaded, isStale }) =>
      isLoaded && !isStale && !things.some((hazard) => bboxContains(around, hazard)),
  );
  if (!isClear || !isOnline || !isInTown || !layers.hazards) return null;
  return (
    <Row gap="xs" style={styles.note}>
      <Icon icon={IconShieldCheck} size={16} color="success" />
      <Text variant="caption" color="muted">
        No hazards reported nearby
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    ...floating,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
