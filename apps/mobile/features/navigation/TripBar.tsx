import { bboxOf, decodePolyline, formatDuration, type Route } from '@driver-alert/core';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount, useFormatDistance } from '../../runtime';
import {
  Button,
  Column,
  floating,
  IconButton,
  radius,
  Row,
  space,
  Text,
  themedStyles,
} from '../../ui';
import { useMapFrame } from '../map';
import { useFormatArrival } from '../routes';
import { useGuidance } from './useGuidance';

function Eta() {
  const formatArrival = useFormatArrival();
  const formatDistance = useFormatDistance();
  const arrival = useGuidance(({ remainingS }) => formatArrival(remainingS));
  const left = useGuidance(
    ({ remainingS, remainingM }) => `${formatDuration(remainingS)} · ${formatDistance(remainingM)}`,
  );
  return (
    <Column grow role="group" aria-label="Arrival">
      <Text variant="title" centred tabular numberOfLines={1}>
        {arrival}
      </Text>
      <Text variant="label" color="muted" centred tabular numberOfLines={1}>
        {left}
      </Text>
    </Column>
  );
}

/** Shows the rest of the route whole. After the next maneuver it goes back to the road. */
function OverviewButton({ route }: { route: Route }) {
  const stepIndex = useGuidance((guidance) => guidance.stepIndex) ?? 1;
  const legStart = route.steps[stepIndex - 1];
  const [openedAt, setOpenedAt] = useState<typeof legStart | null>(null);
  const isOpen = openedAt === legStart;
  const frame = useMemo(
    () => (isOpen ? bboxOf(decodePolyline(route.polyline).slice(legStart?.pointIndex)) : null),
    [isOpen, route, legStart],
  );
  useMapFrame(frame);
  return (
    <IconButton
      label={isOpen ? 'Back to the road' : 'Route overview'}
      icon={isOpen ? IconNavigation : IconRoute}
      kind={isOpen ? 'primary' : 'neutral'}
      driving
      onPress={() => setOpenedAt(isOpen ? null : legStart)}
    />
  );
}

export function TripBar({ route }: { route: Route }) {
  const styles = useStyles();
  const { drive } = useAccount();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <Row gap="sm" style={[styles.bar, { paddingBottom }]}>
      <OverviewButton route={route} />
      <Eta />
      <Button label="End" kind="danger" driving style={styles.end} onPress={drive.endTrip} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  end: { paddingHorizontal: space.lg },
  bar: {
    ...floating,
    padding: space.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
}));
