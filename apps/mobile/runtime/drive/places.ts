import type { Destination } from '@driver-alert/core';
import type { Connected } from '../account';

const MOST_RECENTS = 12;

export type SavedPlaceName = 'home' | 'work';

type Places = Record<SavedPlaceName, Destination | null> & { recents: Destination[] };

/** Home, work and recent destinations. They stay on the phone. */
export function createPlaces({ stored }: Connected) {
  const places = stored<Places>('places', 1, { home: null, work: null, recents: [] });

  function remember(destination: Destination) {
    const isSame = (other: Destination | null) =>
      other?.lat === destination.lat && other.lng === destination.lng;
    const { home, work, recents } = places.getState();
    if (isSame(home) || isSame(work)) return;
    const others = recents.filter((recent) => !isSame(recent));
    places.setState({ recents: [destination, ...others].slice(0, MOST_RECENTS) });
  }

  return { places, remember };
}
