import { thumbnailUrl } from '@driver-alert/contract';
import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAccount, useDevice, type DraftPhoto } from '../../runtime';
import { Icon, radius, themedStyles } from '../../ui';

interface PictureProps extends Pick<ImageProps, 'onLoad'>, Pick<ViewProps, 'style'> {
  /** Empty where the text beside it says as much. */
  label?: string;
}

/** One that fails to load is tried again at the next connection. */
function Picture({ uri, label = '', style, onLoad }: PictureProps & { uri: string | undefined }) {
  const styles = useStyles();
  const { events } = useAccount();
  const [failedUri, setFailedUri] = useState<string | null>();
  const hasFailed = uri !== undefined && uri === failedUri;
  useEffect(
    () => (hasFailed ? events.on('ready', () => setFailedUri(null)) : undefined),
    [hasFailed, events],
  );
  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <Icon icon={IconPhotoOff} color="outline" />
      ) : (
        <Image
          source={uri}
          accessibilityLabel={label}
          recyclingKey={uri}
          onLoad={onLoad}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** A photo on the server. */
export function Photo({
  url,
  thumbnail,
  ...rest
}: PictureProps & { url: string | undefined; thumbnail?: boolean }) {
  const { serverUrl } = useAccount();
  return <Picture uri={url && serverUrl + (thumbnail ? thumbnailUrl(url) : url)} {...rest} />;
}

function LocalPhoto({ localId, ...rest }: PictureProps & { localId: string }) {
  const { photos } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['localPhoto', localId],
    queryFn: () => photos.uriOf(localId),
    networkMode: 'always',
    staleTime: 'static',
  });
  return <Picture uri={uri} {...rest} />;
}

const squareOf = (width: number | '100%') => ({ width, aspectRatio: 1, borderRadius: radius.md });

interface ThumbnailProps {
  size?: number | '100%';
}

const ROW_PHOTO_DP = 56;

/** By default, of the size that leads a row. */
export const Thumbnail = ({ url, size = ROW_PHOTO_DP }: ThumbnailProps & { url?: string }) => (
  <Photo url={url} thumbnail style={squareOf(size)} />
);

/** The thumbnail of a photo that may still be on the phone alone. */
export function DraftedPhoto({
  photo,
  size = ROW_PHOTO_DP,
}: ThumbnailProps & { photo?: DraftPhoto }) {
  if (photo && 'localId' in photo) return <LocalPhoto {...photo} style={squareOf(size)} />;
  return <Thumbnail {...photo} size={size} />;
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
