import { bboxOf, decodePolyline, formatDuration, type Path, type Route } from '@driver-alert/core';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance } from '../../runtime';
import { Button, Icon, IconButton, showToast, space, Text, touch, Touchable } from '../../ui';
import { openMapSheet, useRouteFrame } from '../map';
import { useFormatArrival } from '../routes';
import { Bar } from './Bar';
import { TripSheet } from './TripSheet';
import { useGuidance } from './useGuidance';

/** The figures are those of the whole trip. A stop on the way has a line of its own. */
function Eta() {
  const formatArrival = useFormatArrival();
  const formatDistance = useFormatDistance();
  const onward = useStore(useAccount().drive.trip, ({ plan }) => plan?.onward?.route);
  const { durationS = 0, distanceM = 0 } = onward ?? {};
  const arrival = useGuidance(({ remainingS }) => formatArrival(remainingS + durationS));
  const stop = useGuidance(({ remainingS }) => onward && `Stop at ${formatArrival(remainingS)}`);
  const left = useGuidance(
    ({ remainingS, remainingM }) =>
      `${formatDuration(remainingS + durationS)} · ${formatDistance(remainingM + distanceM)}`,
  );
  return (
    <Touchable
      aria-label={`Arrival ${arrival}, ${left}. ${stop ? `${stop}. ` : ''}Trip options`}
      onPress={() => openMapSheet(<TripSheet />)}
      style={styles.eta}
    >
      <Icon icon={IconChevronUp} size={20} color="outline" />
      <Text variant="title" centred tabular numberOfLines={1}>
        {arrival}
      </Text>
      <Text variant="label" color="muted" centred tabular numberOfLines={1}>
        {left}
      </Text>
      {!!stop && (
        <Text variant="label" color="accent" centred tabular numberOfLines={1}>
          {stop}
        </Text>
      )}
    </Touchable>
  );
}

interface TripBarProps {
  route: Route;
  path: Path;
}

/** Shows the rest of the route whole. After the next maneuver it goes back to the road. */
function OverviewButton({ route, path }: TripBarProps) {
  const stepIndex = useGuidance((guidance) => guidance.stepIndex) ?? 1;
  const legStart = route.steps[stepIndex - 1];
  const [openedAt, setOpenedAt] = useState<typeof legStart | null>(null);
  const isOpen = openedAt === legStart;
  const frame = useMemo(() => {
    if (!isOpen) return null;
    return {
      box: bboxOf(decodePolyline(route.polyline).slice(legStart?.pointIndex)),
      routes: [path],
    };
  }, [isOpen, route, path, legStart]);
  useRouteFrame(frame);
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

export function TripBar(props: TripBarProps) {
  const { drive } = useAccount();

  // A slip of the thumb must not cost the route, least of all where there is no signal for another.
  function end() {
    showToast('Navigation ended', { action: { label: 'Resume', onPress: drive.keepTrip() } });
    drive.endTrip();
  }

  return (
    <Bar>
      <OverviewButton {...props} />
      <Eta />
      <Button label="End" kind="danger" driving style={styles.end} onPress={end} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  eta: {
    flex: 1,
    minHeight: touch.driving,
    alignItems: 'center',
    marginTop: -space.md,
    paddingBottom: space.sm,
  },
  end: { paddingHorizontal: space.lg },
});
