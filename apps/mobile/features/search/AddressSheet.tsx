import { LIMITS, type Place } from '@driver-alert/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { presentSheet, SearchField, Sheet, SheetRows } from '../../ui';
import { PlaceResults } from './PlaceResults';

function AddressSheet({ onClose }: { onClose: (place?: Place) => void }) {
  // As tall as there is room for, so that the field stays put while results come and go.
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  return (
    <Sheet title="Find the address" style={{ height }} onClose={() => onClose()}>
      <SearchField
        label="Street and number"
        autoFocus
        maxLength={LIMITS.queryLength}
        value={text}
        onChangeText={setText}
      />
      <SheetRows>
        {text.trim() !== '' && <PlaceResults text={text.trim()} onPick={onClose} />}
      </SheetRows>
    </Sheet>
  );
}

/** Lets the user search for an address. Resolves to nothing if they back out. */
export const pickAddress = (): Promise<Place | undefined> =>
  presentSheet<Place>((close) => <AddressSheet onClose={close} />);
