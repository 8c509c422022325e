import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_COLUMN_WIDTH, space, Tag, ThemeContext, Touchable } from '../../ui';
import { Photo } from './Photo';
import { viewPhotos } from './ViewerScreen';

/** What follows the photos has to start in view. */
const MAX_SCREEN_SHARE = 0.45;

/** A screen's cover. It swipes from photo to photo, and a press shows one whole. */
export function Gallery({ urls, title }: { urls: string[]; title: string }) {
  const window = useWindowDimensions();
  const [shownIndex, setShownIndex] = useState(0);
  const width = Math.min(window.width, MAX_COLUMN_WIDTH);
  const size = { width, height: Math.min(width, window.height * MAX_SCREEN_SHARE) };
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={`${title}, photo ${index + 1}`}
            onPress={() => viewPhotos(urls, index)}
          >
            <Photo url={url} style={size} />
          </Touchable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View style={styles.count}>
          <ThemeContext value="night">
            <Tag label={`${shownIndex + 1} / ${urls.length}`} />
          </ThemeContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', right: space.md, bottom: space.md, pointerEvents: 'none' },
});
