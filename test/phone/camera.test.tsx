/** The real map view, over a model of MapLibre React Native's camera. */
import { MapView } from '@driver-alert/mobile/device/map/MapView';
import { camera } from '@maplibre/maplibre-react-native';
import { render } from '@testing-library/react-native';

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { Platform } = require('react-native');
  const camera = { shown: { pitch: 55, bearing: 90 }, zoomedFor: null, onMoved: null };

  /** iOS works out the zoom before it takes the stop's pitch and bearing, and Android after. */
  async function setStop({ pitch, bearing }) {
    camera.zoomedFor = Platform.OS === 'ios' ? camera.shown : { pitch, bearing };
    camera.shown = { pitch, bearing };
    camera.onMoved({ nativeEvent: { ...camera.shown, center: [0, 0], bounds: [0, 0, 1, 1] } });
  }
  return {
    camera,
    Camera: ({ ref }) => useImperativeHandle(ref, () => ({ setStop })),
    Map({ onDidFinishLoadingStyle, onRegionDidChange, children }) {
      camera.onMoved = onRegionDidChange;
      useEffect(onDidFinishLoadingStyle, []);
      return children;
    },
  };
});

const BEHIND_CAR = { centre: { lat: 0, lng: 0 }, zoom: 17, bearingDeg: 90, pitchDeg: 55 };
const OVERVIEW = { bounds: { west: 0, south: 0, east: 1, north: 1 } };
const mapAt = (move) => <MapView label="Map" styleUrl="" start={BEHIND_CAR} move={move} />;

test('each move is zoomed for the pitch and bearing at which it ends', () => {
  const { rerender } = render(mapAt(OVERVIEW));
  expect(camera.zoomedFor).toEqual({ pitch: 0, bearing: 0 });
  rerender(mapAt(BEHIND_CAR));
  expect(camera.zoomedFor).toEqual({ pitch: 55, bearing: 90 });
});
