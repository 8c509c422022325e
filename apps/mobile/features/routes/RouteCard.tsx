import { formatDuration, hazardsOnPath, measurePath, type Route } from '@driver-alert/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance } from '../../runtime';
import { Column, radius, space, Tag, Text, themedStyles, Touchable } from '../../ui';

/** "No hazards" is said only once it is known to be true. */
function HazardCount({ polyline }: Pick<Route, 'polyline'>) {
  const { things, isLoaded, isStale } = useStore(useAccount().nearby.hazards);
  const path = useMemo(() => measurePath(polyline), [polyline]);
  const count = useMemo(() => hazardsOnPath(path, things).length, [path, things]);
  if (count === 0) return isLoaded && !isStale && <Tag label="No hazards" tone="success" />;
  return <Tag label={count === 1 ? '1 hazard' : `${count} hazards`} tone="danger" />;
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
      <Text variant="title" color={isChosen ? 'accent' : 'text'}>
        {formatDuration(route.durationS)}
      </Text>
      <Text variant="detail" color="muted">
        {formatDistance(route.distanceM)}
      </Text>
      <Column gap="xs" style={[styles.tags, isAlone && styles.inLine]}>
        <HazardCount polyline={route.polyline} />
        {route.hasTolls && <Tag label="Toll" tone="warning" />}
        {route.hasFerry && <Tag label="Ferry" tone="accent" />}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.ground,
    backgroundColor: colors.ground,
    alignItems: 'center',
  },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'center',
    columnGap: space.sm,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.surface },
  tags: { minHeight: 23, marginVertical: space.xs, alignItems: 'center' },
}));
