import { keepOffline } from './keepOffline';
import { MapSource } from './MapSource';
import { MapView } from './MapView';
import type { MapKit } from './types';

export const mapKit: MapKit = { View: MapView, Source: MapSource, keepOffline };
