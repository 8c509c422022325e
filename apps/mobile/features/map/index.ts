export { HomeMap } from './HomeMap';
export { MapButton } from './MapButton';
export { MapNote } from './MapNote';
export { closeMapSheet, openMapSheet, useClosesWhen, useMapSheet } from './mapSheet';
export {
  recentre,
  setMapCovered,
  useDrivingView,
  useMapFrame,
  useRouteFrame,
  useShownRoutes,
} from './mapView';
export { OutsideTownNote, useIsInTown } from './OutsideTown';
export { DESTINATION_PIN, LABEL_FONT, Pins, toPointFeatures, type PinLook } from './Pins';
export { RecentreButton } from './RecentreButton';
export { MapPreview, pickPoint } from './SmallMaps';
export { MapCredit, MapSource, OPENSTREETMAP_URL } from './TownMap';
export { useGlide } from './useGlide';
