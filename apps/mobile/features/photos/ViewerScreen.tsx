import { router, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { Column, goBack, PALETTES, radius, Row, Screen, ThemeContext, Touchable } from '../../ui';
import { Photo, Thumbnail } from './Photo';

const MAX_ZOOM = 3;

export const viewPhotos = (urls: string[], start = 0): void =>
  router.push({ pathname: '/viewer', params: { urls: urls.join(), start } });

/** Takes the photo's own shape, so that a zoomed one stops at its edges. */
function WholePhoto({ url, label, room }: { url: string; label: string; room: Size<number> }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Photo
      url={url}
      label={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, room)}
    />
  );
}

/** Photos on the whole screen. A pinch or a double tap zooms, and a swipe down closes it. */
export function ViewerScreen() {
  const params = useLocalSearchParams();
  // A link can name only paths, which lie on the user's own server.
  const urls = String(params.urls)
    .split(',')
    .filter((url) => url.startsWith('/'));
  const start = urls[Number(params.start)] ? Number(params.start) : 0;
  const gallery = useRef<GalleryRefType>(null);
  const [shownIndex, setShownIndex] = useState(start);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const renderPhoto = useCallback(
    (url: string, index: number) => (
      <WholePhoto url={url} label={`Photo ${index + 1}`} room={room} />
    ),
    [room],
  );

  const thumbnails = urls.length > 1 && (
    <Row gap="xs" style={styles.thumbnails}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`Show photo ${index + 1}`}
          onPress={() => gallery.current?.setIndex(index)}
          style={[styles.ring, index === shownIndex && styles.shown]}
        >
          <Thumbnail url={url} size={44} />
        </Touchable>
      ))}
    </Row>
  );
  return (
    <ThemeContext value="night">
      {/* iOS would take a swipe to the previous photo for Back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar style="light" />
      <Screen
        title={urls.length > 1 ? `${shownIndex + 1} of ${urls.length}` : 'Photo'}
        layout="cards"
        footer={thumbnails}
      >
        <Column grow onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <Gallery
            ref={gallery}
            data={urls}
            renderItem={renderPhoto}
            initialIndex={start}
            maxScale={MAX_ZOOM}
            onIndexChange={setShownIndex}
            onSwipe={(direction) => direction === 'down' && goBack()}
          />
        </Column>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  thumbnails: { justifyContent: 'center' },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md + 3 },
  shown: { borderColor: PALETTES.night.accent },
});
