import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconStar from '@tabler/icons-react-native/IconStar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { discardLocalPhotos, useDevice, type DraftPhoto } from '../../runtime';
import {
  Button,
  Field,
  IconDisc,
  presentSheet,
  radius,
  Row,
  showFailure,
  showMenu,
  space,
  Tag,
  Touchable,
} from '../../ui';
import { usePermission } from '../permissions';
import { CameraSheet } from './CameraSheet';
import { LocalPhoto, Photo } from './Photo';

interface PhotoFieldProps {
  photos: DraftPhoto[];
  limit: number;
  error?: string;
  onChange: (photos: DraftPhoto[]) => void;
}

export const ADDING_PHOTOS = { mutationKey: ['addPhotos'] };

const keyOf = (photo: DraftPhoto) => ('url' in photo ? photo.url : photo.localId);

export function PhotoField({ photos, limit, error, onChange }: PhotoFieldProps) {
  const device = useDevice();
  const camera = usePermission('camera');
  const hasCamera = camera.state === 'granted' || camera.state === 'undetermined';

  const add = useMutation({
    ...ADDING_PHOTOS,
    mutationFn: (getIds: () => Promise<string[]>) => getIds(),
    onSuccess: (ids) => onChange([...photos, ...ids.map((localId) => ({ localId }))]),
    onError: (cause) => showFailure("The photo couldn't be added", cause),
  });

  async function take() {
    if (!(await camera.ask())) return [];
    const id = await presentSheet<string>((close) => <CameraSheet onClose={close} />);
    return id === undefined ? [] : [id];
  }

  const isCover = (photo: DraftPhoto) => photo === photos[0] && photos.length > 1;

  function showActions(photo: DraftPhoto) {
    const others = photos.filter((each) => each !== photo);
    const makeCover = {
      title: 'Make it the cover',
      icon: IconStar,
      run: () => onChange([photo, ...others]),
    };
    const remove = () => {
      onChange(others);
      discardLocalPhotos(device.photos, [photo]);
    };
    showMenu('Photo', [
      ...(photo === photos[0] ? [] : [makeCover]),
      { title: 'Remove', icon: IconTrash, danger: true, run: remove },
    ]);
  }

  return (
    <Field
      label={limit === 1 ? 'Photo' : `Photos (${photos.length} of ${limit})`}
      hint={
        camera.state === 'denied'
          ? 'Camera access is off, so photos come from the library.'
          : undefined
      }
      error={error}
    >
      {photos.length > 0 && (
        <Row wrap style={styles.grid}>
          {photos.map((photo, index) => (
            <Touchable
              key={keyOf(photo)}
              aria-label={isCover(photo) ? 'Cover photo' : `Photo ${index + 1}`}
              style={styles.cell}
              onPress={() => showActions(photo)}
            >
              {'url' in photo ? (
                <Photo url={photo.url} thumbnail style={styles.tile} />
              ) : (
                <LocalPhoto id={photo.localId} style={styles.tile} />
              )}
              <View style={styles.more}>
                <IconDisc icon={IconDots} size={28} />
              </View>
              {isCover(photo) && (
                <View style={styles.cover}>
                  <Tag label="Cover" />
                </View>
              )}
            </Touchable>
          ))}
        </Row>
      )}
      {photos.length < limit && (
        <Row gap="sm" wrap>
          {hasCamera && (
            <Button
              label="Camera"
              icon={IconCamera}
              kind="secondary"
              disabled={add.isPending}
              style={styles.source}
              onPress={() => add.mutate(take)}
            />
          )}
          <Button
            label="Library"
            icon={IconPhoto}
            kind="secondary"
            busy={add.isPending}
            style={styles.source}
            onPress={() => add.mutate(() => device.photos.pick(limit - photos.length))}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '33.3%', padding: space.xs },
  tile: { aspectRatio: 1, borderRadius: radius.md },
  more: { position: 'absolute', right: space.sm, top: space.sm },
  cover: { position: 'absolute', left: space.sm, bottom: space.sm },
  source: { flexGrow: 1 },
});
