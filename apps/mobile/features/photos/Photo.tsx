import { thumbnailUrl } from '@driver-alert/contract';
import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useAccount, useDevice } from '../../runtime';
import { IconDisc, radius, useColors } from '../../ui';

interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad'> {
  /** Empty where the text beside it says as much. */
  label?: string;
}

function Picture({ uri, label = '', style, ...rest }: PictureProps & { uri: string | undefined }) {
  const backgroundColor = useColors().fill;
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      recyclingKey={uri}
      {...rest}
      style={[{ backgroundColor }, style]}
    />
  );
}

/** A photo on the server. */
export function Photo({
  url,
  thumbnail,
  ...rest
}: PictureProps & { url: string; thumbnail?: boolean }) {
  const { serverUrl } = useAccount();
  return <Picture uri={serverUrl + (thumbnail ? thumbnailUrl(url) : url)} {...rest} />;
}

/** A photo that is still on the phone. */
export function LocalPhoto({ id, ...rest }: PictureProps & { id: string }) {
  const { photos } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['localPhoto', id],
    queryFn: () => photos.uriOf(id),
    networkMode: 'always',
    staleTime: 'static',
  });
  return <Picture uri={uri} {...rest} />;
}

/** Leads a row. */
export function Thumbnail({ url, size = 52 }: { url: string | null | undefined; size?: number }) {
  if (!url) return <IconDisc icon={IconPhotoOff} size={size} />;
  return (
    <Photo url={url} thumbnail style={{ width: size, height: size, borderRadius: radius.md }} />
  );
}
