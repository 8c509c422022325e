import { distanceBetweenM, metresPerDegreeLng, type LatLng } from '@driver-alert/core';
import IconMapPinFilled from '@tabler/icons-react-native/IconMapPinFilled';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapLayer, PointCamera } from '../../device';
import { useEndpoint } from '../../runtime';
import {
  Button,
  Icon,
  presentSheet,
  radius,
  Sheet,
  space,
  Text,
  themedStyles,
  useColors,
} from '../../ui';
import { DESTINATION_PIN, toPointFeatures } from './Pins';
import { MapCredit, MapSource, TownMap } from './TownMap';

const PREVIEW_ZOOM = 14.5;
const PICKER_ZOOM = 16;
const PIN_DP = 44;
const TILE_DP = 512;

const flatCamera = (centre: LatLng, zoom: number): PointCamera => ({
  centre,
  zoom,
  bearingDeg: 0,
  pitchDeg: 0,
});

function Frame({ height, children }: { height: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      {children}
      <MapCredit />
    </View>
  );
}

function disc(lat: number, radiusM: number, color: string): MapLayer {
  const metresPerDp = (360 * metresPerDegreeLng(lat)) / (TILE_DP * 2 ** PREVIEW_ZOOM);
  return {
    id: 'spot',
    type: 'circle',
    paint: {
      'circle-radius': radiusM / metresPerDp,
      'circle-color': color,
      'circle-opacity': 0.2,
      'circle-stroke-color': color,
      'circle-stroke-width': 2,
    },
  };
}

interface MapPreviewProps {
  label: string;
  point: LatLng;
  /** Shows "somewhere within this distance" in place of a pin. */
  radiusM?: number;
}

/** A picture of where something is. */
export function MapPreview({ label, point: { lat, lng }, radiusM }: MapPreviewProps) {
  const { accent } = useColors();
  const styles = useStyles();
  const data = useMemo(() => toPointFeatures([{ lat, lng }]), [lat, lng]);
  const layers = useMemo(
    () => [radiusM ? disc(lat, radiusM, accent) : DESTINATION_PIN],
    [lat, radiusM, accent],
  );
  return (
    <Frame height={170}>
      <View style={styles.untouchable}>
        <TownMap
          key={`${lat},${lng}`}
          label={label}
          start={flatCamera({ lat, lng }, PREVIEW_ZOOM)}
          isStill
        >
          <MapSource id="spot" data={data} layers={layers} />
        </TownMap>
      </View>
    </Frame>
  );
}

interface PinPickerProps {
  title: string;
  start: LatLng;
  onDone: (point?: LatLng) => void;
}

function PinPicker({ title, start, onDone }: PinPickerProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [point, setPoint] = useState(start);
  const place = useEndpoint('describePoint', { query: point }).data?.place;
  return (
    <Sheet
      title={title}
      subtitle="Move the map to place the pin."
      onClose={() => onDone()}
      // The map stays out of the sheet's scrolling part, which would take its drags.
      footer={
        <>
          <Frame height={height * 0.42}>
            <TownMap
              label={title}
              start={flatCamera(point, PICKER_ZOOM)}
              onViewport={({ centre }) => {
                if (distanceBetweenM(centre, point) >= 1) setPoint(centre);
              }}
            />
            <View style={[styles.untouchable, styles.pin]}>
              <Icon icon={IconMapPinFilled} size={PIN_DP} color="accent" />
            </View>
          </Frame>
          <Text variant="detail" color="muted" centred numberOfLines={1}>
            {place ? `Near ${place.name}` : ' '}
          </Text>
          <Button label="Use this spot" onPress={() => onDone(point)} />
        </>
      }
    />
  );
}

/** Lets the user place a pin. Resolves to nothing if they back out. */
export const pickPoint = (title: string, { lat, lng }: LatLng): Promise<LatLng | undefined> =>
  presentSheet<LatLng>((close) => <PinPicker title={title} start={{ lat, lng }} onDone={close} />);

const useStyles = themedStyles((colors) => ({
  frame: {
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // The pin's tip is at the centre.
  pin: { alignItems: 'center', justifyContent: 'center', paddingBottom: PIN_DP - space.sm },
}));
