import { counted, formatDuration, hazardsOnPath, type Path, type Route } from '@driver-alert/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance } from '../../runtime';
import { radius, Row, space, Tag, Text, themedStyles, Touchable } from '../../ui';
import { pathOf } from './pathOf';

/** "No hazards" is said only once it is known to be true. */
function HazardCount({ path }: { path: Path }) {
  const { things, isLoaded, isStale } = useStore(useAccount().nearby.hazards);
  const count = useMemo(() => hazardsOnPath(path, things).length, [path, things]);
  if (count === 0) {
    return (
      isLoaded &&
      !isStale && (
        <Text variant="caption" color="success" centred>
          No hazards
        </Text>
      )
    );
  }
  return <Tag label={counted(count, 'hazard')} tone="danger" />;
}

interface RouteCardProps {
  route: Route;
  isChosen: boolean;
  /** The only route has the whole width, and lies in one line. */
  isAlone: boolean;
  onPress: () => void;
}

export function RouteCard({ route, isChosen, isAlone, onPress }: RouteCardProps) {
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen, isAlone && styles.inLine]}
    >
      <Text variant="title" centred color={isChosen ? 'accent' : 'text'}>
        {formatDuration(route.durationS)}
      </Text>
      <Text variant="detail" color="muted">
        {formatDistance(route.distanceM)}
      </Text>
      <Row gap="xs" wrap style={styles.tags}>
        <HazardCount path={pathOf(route)} />
        {route.delayS > 0 && <Tag label={`+${formatDuration(route.delayS)} crash`} tone="danger" />}
        {route.hasTolls && <Tag label="Toll" tone="warning" />}
        {route.hasHighways && <Tag label="Highway" />}
        {route.hasFerry && <Tag label="Ferry" />}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flex: 1,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.fill,
    alignItems: 'center',
  },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  tags: {
    minHeight: 23,
    maxWidth: '100%',
    marginVertical: space.xs,
    justifyContent: 'center',
    alignContent: 'center',
  },
}));
