import { bboxOf, type Destination } from '@driver-alert/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ROUTE_FAILURES, useAccount, useSetting, type RouteFailure } from '../../runtime';
import { Banner, Button, Chip, Loading, Row, Sheet } from '../../ui';
import { useRouteFrame } from '../map';
import { ClosedOnArrival } from './ClosedOnArrival';
import { pathOf } from './pathOf';
import { RouteCard } from './RouteCard';
import { StartButtons } from './StartButtons';
import { useFormatArrival } from './useFormatArrival';

const AVOIDABLE = [
  { setting: 'avoidTolls', roads: 'tolls' },
  { setting: 'avoidHighways', roads: 'highways' },
] as const;
type Avoidable = (typeof AVOIDABLE)[number];

function AvoidChip({ setting, roads }: Avoidable) {
  const [isOn, setIsOn] = useSetting(setting);
  return (
    <Chip
      label={`Avoid ${roads}`}
      icon={isOn ? IconCheck : undefined}
      selected={isOn}
      onPress={() => setIsOn(!isOn)}
    />
  );
}

function AllowButton({ setting, roads }: Avoidable) {
  const [isOn, setIsOn] = useSetting(setting);
  return isOn && <Button label={`Allow ${roads}`} onPress={() => setIsOn(false)} />;
}

/** Offline, the routes load by themselves once the network is back. */
function Remedy({ failure }: { failure: RouteFailure }) {
  const { drive } = useAccount();
  if (failure === 'unavailable') return <Button label="Try again" onPress={drive.reloadRoutes} />;
  if (failure !== 'avoided') return null;
  return AVOIDABLE.map((avoidable) => <AllowButton key={avoidable.setting} {...avoidable} />);
}

export function RouteOptionsSheet({ destination }: { destination: Destination }) {
  const { drive, whereabouts } = useAccount();
  const { routes, chosenIndex, isLoading, failure } = useStore(drive.preview);
  const formatArrival = useFormatArrival();
  const chosen = routes[chosenIndex];

  const frame = useMemo(() => {
    const paths = routes.map(pathOf);
    const points = paths.flatMap(({ segments }) => segments.map(({ to }) => to));
    return { box: bboxOf([whereabouts.getState().here, destination, ...points]), routes: paths };
  }, [routes, destination, whereabouts]);
  useRouteFrame(frame);

  const via = chosen?.name ? ` via ${chosen.name}` : '';
  return (
    <Sheet
      title={destination.name}
      subtitle={chosen ? `Arrive ${formatArrival(chosen.durationS)}${via}` : destination.detail}
      onClose={drive.closeRoutes}
      footer={
        failure ? (
          <Remedy failure={failure} />
        ) : (
          <StartButtons destination={destination} disabled={!chosen} />
        )
      }
    >
      {isLoading && <Loading />}
      {failure && (
        <Banner
          text={ROUTE_FAILURES[failure]}
          icon={failure === 'offline' ? IconWifiOff : IconAlertCircle}
          tone="warning"
        />
      )}
      {chosen && (
        <Row gap="sm" role="radiogroup" aria-label="Routes" style={styles.cards}>
          {routes.map((route, index) => (
            <RouteCard
              key={route.id}
              route={route}
              isChosen={route === chosen}
              isAlone={routes.length === 1}
              onPress={() => drive.chooseRoute(index)}
            />
          ))}
        </Row>
      )}
      {chosen && destination.businessId !== undefined && (
        <ClosedOnArrival businessId={destination.businessId} durationS={chosen.durationS} />
      )}
      <Row gap="sm" wrap>
        {AVOIDABLE.map((avoidable) => (
          <AvoidChip key={avoidable.setting} {...avoidable} />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'stretch' } });
