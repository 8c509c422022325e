import { MAP_LAYERS } from '@driver-alert/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { MapViewProps, Viewport } from '../../device';
import { useAccount, useHere, useSetting } from '../../runtime';
import { CarMarker } from './CarMarker';
import { closeMapSheet, useSheetsCloseOnTheMove } from './mapSheet';
import { letGo, mapView, recentre } from './mapView';
import { nextPose, type Pose } from './pose';
import { TownMap } from './TownMap';
import { browsingCamera, useCameraMove } from './useCameraMove';
import { useOfflineMap } from './useOfflineMap';

/** Stands still while nobody can see the map. */
function useCarPose(): Pose | null {
  const { device, drive } = useAccount();
  const isFocused = useIsFocused();
  const [pose, setPose] = useState(() => nextPose(null, drive.car.getState()));

  useEffect(() => {
    if (!isFocused) return;
    return drive.car.subscribe((car) => {
      if (device.foreground.get()) setPose((last) => nextPose(last, car));
    });
  }, [device, drive, isFocused]);

  return pose;
}

interface HomeMapProps extends Pick<MapViewProps, 'onLongPress'> {
  /** Sources, from the lowest up. The car goes on top. */
  children: ReactNode;
}

/** The one map, which follows the car and decides which cells are in view. */
export function HomeMap({ onLongPress, children }: HomeMapProps) {
  const { area } = useAccount();
  const pose = useCarPose();
  const here = useHere();
  const move = useCameraMove(pose, here);
  const [{ food, businesses }] = useSetting('layers');
  const styleLayers = useMemo(
    () => ({ [MAP_LAYERS.food]: food, [MAP_LAYERS.businesses]: businesses }),
    [food, businesses],
  );
  useOfflineMap();
  useSheetsCloseOnTheMove();

  // The next user does not start where this one left off.
  useEffect(
    () => () => {
      closeMapSheet();
      recentre();
    },
    [],
  );

  function onViewport(viewport: Viewport) {
    mapView.setState({ viewport });
    area.view(viewport);
  }

  return (
    <TownMap
      label="Map"
      start={browsingCamera(pose ?? here)}
      move={move}
      styleLayers={styleLayers}
      onGesture={letGo}
      onViewport={onViewport}
      onPress={closeMapSheet}
      onLongPress={onLongPress}
    >
      {children}
      <CarMarker pose={pose} />
    </TownMap>
  );
}
