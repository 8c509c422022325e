import { LIMITS } from '@driver-alert/contract';
import type { Destination } from '@driver-alert/core';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useAccount, useHere, type SavedPlaceName } from '../../runtime';
import { Banner, Button, IconButton, Screen, SearchField } from '../../ui';
import { pickPoint } from '../map';
import { useShowRoutes } from '../routes';
import { PlaceResults } from './PlaceResults';
import { Suggestions } from './Suggestions';

export function SearchScreen() {
  const { places } = useAccount().drive;
  const showRoutes = useShowRoutes();
  const here = useHere();
  const [typed, setTyped] = useState('');
  /** Set while the search is for where home or work is, and not for somewhere to go. */
  const [saving, setSaving] = useState<SavedPlaceName | null>(null);
  const text = typed.trim();

  function pick(destination: Destination) {
    if (!saving) {
      showRoutes(destination);
      return;
    }
    const { name, detail, lat, lng } = destination;
    places.setState({ [saving]: { name, detail, lat, lng } });
    setSaving(null);
    setTyped('');
  }

  async function pickOnMap(name: SavedPlaceName) {
    const point = await pickPoint(`Where is ${name}?`, here);
    if (point) pick({ ...point, name: name === 'home' ? 'Home' : 'Work' });
  }

  return (
    <Screen
      header={
        <SearchField
          // It takes the focus back from the row that was tapped.
          key={saving}
          label="Search places and addresses"
          placeholder="Place or address"
          autoFocus
          maxLength={LIMITS.queryLength}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {saving && (
        <Banner text={`Search for your ${saving} address`} tone="accent">
          <IconButton label="Cancel" icon={IconX} onPress={() => setSaving(null)} />
        </Banner>
      )}
      {text !== '' ? (
        <PlaceResults text={text} onPick={pick} />
      ) : saving ? (
        <Button label="Choose on the map" kind="plain" onPress={() => void pickOnMap(saving)} />
      ) : (
        <Suggestions onPick={pick} onType={setTyped} onSet={setSaving} />
      )}
    </Screen>
  );
}
