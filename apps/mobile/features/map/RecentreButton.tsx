import { SECOND_MS } from '@driver-alert/core';
import IconCurrentLocation from '@tabler/icons-react-native/IconCurrentLocation';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../runtime';
import { MapButton } from './MapButton';
import { mapView, recentre } from './mapView';

/** A driver who brushed the map should not have to reach for it again. */
const DRIVING_RECENTRE_MS = 15 * SECOND_MS;

export function RecentreButton() {
  const { clock } = useDevice();
  const isLetGo = useStore(mapView, (view) => view.isLetGo);
  const leftAt = useStore(mapView, (view) => view.isLetGo && view.isDriving && view.viewport);

  useEffect(() => {
    if (leftAt) return clock.every(DRIVING_RECENTRE_MS, recentre);
  }, [clock, leftAt]);

  if (!isLetGo) return null;
  return (
    <MapButton label="Recenter" icon={IconCurrentLocation} color="accent" onPress={recentre} />
  );
}
