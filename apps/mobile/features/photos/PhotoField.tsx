import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconStar from '@tabler/icons-react-native/IconStar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';
import { discardLocalPhotos, useDevice, type DraftPhoto } from '../../runtime';
import {
  Field,
  Icon,
  IconDisc,
  presentSheet,
  radius,
  Row,
  showFailure,
  showMenu,
  space,
  Tag,
  Text,
  themedStyles,
  Touchable,
  useColors,
  type IconShape,
} from '../../ui';
import { usePermission } from '../permissions';
import { CameraSheet } from './CameraSheet';
import { DraftedPhoto } from './Photo';

interface PhotoFieldProps {
  value: DraftPhoto[];
  limit: number;
  error?: string;
  onChange: (photos: DraftPhoto[]) => void;
}

const ADDING_PHOTOS = { mutationKey: ['addPhotos'] };

export const useIsAddingPhotos = (): boolean => useIsMutating(ADDING_PHOTOS) > 0;

const showNotAdded = (cause: unknown) => showFailure("A photo couldn't be added", cause);

const keyOf = (photo: DraftPhoto) => ('url' in photo ? photo.url : photo.localId);

type Source = 'Camera' | 'Library';

interface SourceTileProps {
  source: Source;
  icon: IconShape;
  /** The source that is at work, if any is. */
  busy: Source | false;
  onPress: (source: Source) => void;
}

function SourceTile({ source, icon, busy, onPress }: SourceTileProps) {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <Touchable disabled={!!busy} style={styles.source} onPress={() => onPress(source)}>
      {busy === source ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        <Icon icon={icon} size={28} color="accent" />
      )}
      <Text variant="label" color="accent">
        {source}
      </Text>
    </Touchable>
  );
}

export function PhotoField({ value: photos, limit, error, onChange }: PhotoFieldProps) {
  const styles = useStyles();
  const device = useDevice();
  const camera = usePermission('camera');
  const hasCamera = camera.state === 'granted' || camera.state === 'undetermined';

  const add = useMutation({
    ...ADDING_PHOTOS,
    mutationFn: (source: Source) =>
      source === 'Camera' ? take() : device.photos.pick(limit - photos.length, showNotAdded),
    onSuccess: (ids) => onChange([...photos, ...ids.map((localId) => ({ localId }))]),
    onError: showNotAdded,
  });

  const busy = add.isPending && add.variables;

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
      <Row wrap style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={keyOf(photo)}
            aria-label={isCover(photo) ? 'Cover photo' : `Photo ${index + 1}`}
            style={styles.cell}
            onPress={() => showActions(photo)}
          >
            <DraftedPhoto photo={photo} size="100%" />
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
        {photos.length < limit && (
          <Row gap="sm" style={styles.sources}>
            {hasCamera && (
              <SourceTile source="Camera" icon={IconCamera} busy={busy} onPress={add.mutate} />
            )}
            <SourceTile source="Library" icon={IconPhoto} busy={busy} onPress={add.mutate} />
          </Row>
        )}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: 'stretch', margin: -space.xs },
  cell: { width: '33.3%', padding: space.xs },
  more: { position: 'absolute', right: space.sm, top: space.sm },
  cover: { position: 'absolute', left: space.sm, bottom: space.sm },
  sources: { flexGrow: 1, alignItems: 'stretch', padding: space.xs },
  source: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
