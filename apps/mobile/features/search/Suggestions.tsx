import type { Destination } from '@driver-alert/core';
import IconBriefcase from '@tabler/icons-react-native/IconBriefcase';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, type SavedPlaceName } from '../../runtime';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconDisc,
  ListRow,
  Section,
  showMenu,
  space,
  Text,
  touch,
  Touchable,
} from '../../ui';
import { SHORTCUTS } from './categories';

const SAVED = {
  home: { title: 'Home', icon: IconHome },
  work: { title: 'Work', icon: IconBriefcase },
};

interface SuggestionsProps {
  onPick: (destination: Destination) => void;
  onType: (text: string) => void;
  /** The user wants to say where home or work is. */
  onSet: (name: SavedPlaceName) => void;
}

function SavedPlace({ name, onPick, onSet }: SuggestionsProps & { name: SavedPlaceName }) {
  const { places } = useAccount().drive;
  const place = useStore(places, (all) => all[name]);
  const { title, icon } = SAVED[name];
  const edit = () =>
    showMenu(title, [
      { title: 'Change', icon: IconPencil, run: () => onSet(name) },
      {
        title: 'Remove',
        icon: IconTrash,
        danger: true,
        run: () => places.setState({ [name]: null }),
      },
    ]);
  return (
    <View style={styles.saved}>
      <ListRow
        title={title}
        detail={place?.name ?? 'Add an address'}
        lines={1}
        leading={<IconDisc icon={icon} tone="accent" />}
        trailing={<View style={styles.underEdit} />}
        onPress={() => (place ? onPick(place) : onSet(name))}
      />
      {place && (
        <IconButton label={`Edit ${name}`} icon={IconDots} style={styles.edit} onPress={edit} />
      )}
    </View>
  );
}

function Recents({ onPick }: SuggestionsProps) {
  const { places } = useAccount().drive;
  const recents = useStore(places, (all) => all.recents);
  if (recents.length === 0) return null;
  return (
    <Column>
      <Section title="Recent">
        {recents.map((recent) => (
          <ListRow
            key={`${recent.lat},${recent.lng}`}
            title={recent.name}
            detail={recent.detail}
            lines={1}
            leading={<IconDisc icon={IconHistory} />}
            onPress={() => onPick(recent)}
          />
        ))}
      </Section>
      <Button label="Clear recent" kind="plain" onPress={() => places.setState({ recents: [] })} />
    </Column>
  );
}

/** What is offered before anything is typed. */
export function Suggestions(props: SuggestionsProps) {
  return (
    <>
      <Section>
        <SavedPlace name="home" {...props} />
        <SavedPlace name="work" {...props} />
      </Section>
      <Card style={styles.shortcuts}>
        {SHORTCUTS.map(({ word, icon }) => (
          <Touchable key={word} onPress={() => props.onType(word)} style={styles.shortcut}>
            <IconDisc icon={icon} size={touch.rest} tone="accent" />
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {word}
            </Text>
          </Touchable>
        ))}
      </Card>
      <Recents {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  saved: { justifyContent: 'center' },
  underEdit: { width: touch.rest - space.lg },
  edit: { position: 'absolute', right: space.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  shortcut: {
    minWidth: '25%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
