export { HomeMap } from './HomeMap';
export { closeMapSheet, openMapSheet, useClosesWhen, useMapSheet } from './mapSheet';
export { recentre, setMapCovered, useDrivingView, useMapFrame, useRouteFrame } from './mapView';
export { OutsideTownBanner, useIsInTown } from './OutsideTown';
export { LABEL_FONT, Pins, toPointFeatures, type PinLook } from './Pins';
export { RecentreButton } from './RecentreButton';
export { MapPreview, pickPoint } from './SmallMaps';
export { MapCredit, MapSource, OPENSTREETMAP_URL } from './TownMap';
export { useGlide } from './useGlide';
