import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { useDrivingView } from '../map';
import { RouteOptionsSheet } from '../routes';
import { ArrivalSheet } from './ArrivalSheet';
import { FasterRouteSheet } from './FasterRouteSheet';
import { ManeuverCard } from './ManeuverCard';
import { TripBar } from './TripBar';

interface DrivePanels {
  mode: 'browsing' | 'choosing' | 'navigating';
  /** Each is null where the map's own panel stays. */
  top: ReactElement | null;
  bottom: ReactElement | null;
  closeBottom: (() => void) | null;
}

/** What the stage of the drive puts over the map. No fix changes it. */
export function useDrivePanels(): DrivePanels {
  const { drive } = useAccount();
  const { isOn, plan, path, offer, arrivedAt } = useStore(drive.trip);
  const destination = useStore(drive.preview, (preview) => preview.destination);
  useDrivingView(isOn);

  function bottomPanel(): [DrivePanels['bottom'], DrivePanels['closeBottom']] {
    if (destination) return [<RouteOptionsSheet destination={destination} />, drive.closeRoutes];
    if (offer) {
      const { name } = offer.course.plan.route;
      const stay = () => drive.answerOffer(false);
      return [<FasterRouteSheet savedS={offer.savedS} roadName={name} />, stay];
    }
    if (plan && path) return [<TripBar route={plan.route} path={path} />, null];
    if (arrivedAt) return [<ArrivalSheet destination={arrivedAt} />, drive.dismissArrival];
    return [null, null];
  }
  const [bottom, closeBottom] = bottomPanel();

  return {
    mode: destination ? 'choosing' : plan ? 'navigating' : 'browsing',
    top: plan && <ManeuverCard destinationName={plan.destination.name} isBrief={!!destination} />,
    bottom,
    closeBottom,
  };
}
