import type { BBox, LatLng } from '@driver-alert/core';

export const toLngLat = ({ lat, lng }: LatLng): [number, number] => [lng, lat];

export const fromLngLat = ([lng = 0, lat = 0]: number[]): LatLng => ({ lat, lng });

export const toEdges = (box: BBox): [number, number, number, number] => [
  box.west,
  box.south,
  box.east,
  box.north,
];
