import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Column, radius, Row, themedStyles, Touchable } from '../../ui';
import { Photo, Thumbnail } from '../photos';

/** Swipes from photo to photo, and jumps to the one whose thumbnail is pressed. */
export function Gallery({ urls, title }: { urls: string[]; title: string }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shownIndex, setShownIndex] = useState(0);
  const [coverShape, setCoverShape] = useState({ width: 4, height: 3 });
  const coverHeight = (width * coverShape.height) / coverShape.width;
  const size = { width, height: Math.min(Math.max(coverHeight, width / 2), window.height / 2) };
  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.pager}
      >
        {urls.map((url, index) => (
          <Photo
            key={url}
            url={url}
            label={`${title}, photo ${index + 1}`}
            contentFit="contain"
            onLoad={({ source }) => index === 0 && setCoverShape(source)}
            style={size}
          />
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Row gap="xs" wrap>
          {urls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={`Show photo ${index + 1}`}
              onPress={() => pager.current?.scrollTo({ x: index * width })}
              style={[styles.ring, index === shownIndex && styles.shown]}
            >
              <Thumbnail url={url} size={44} />
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  pager: { borderRadius: radius.lg },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md + 3 },
  shown: { borderColor: colors.accent },
}));
