import type { Place } from '@driver-alert/contract';
import IconMapSearch from '@tabler/icons-react-native/IconMapSearch';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpoint, useFormatDistance, useHere, useIsOnline } from '../../runtime';
import {
  Column,
  DrivingText,
  EmptyState,
  IconDisc,
  ListRow,
  Loaded,
  Section,
  Text,
} from '../../ui';
import { iconOfCategory } from './categories';

function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const formatDistance = useFormatDistance();
  return (
    <ListRow
      title={place.name}
      detail={place.detail}
      lines={2}
      leading={
        <IconDisc
          icon={iconOfCategory(place.category)}
          tone={place.businessId ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <DrivingText value>
          <Column style={styles.facts}>
            <Text variant="detail" color="muted">
              {formatDistance(place.distanceM)}
            </Text>
            {place.openNow !== null && (
              <Text variant="caption" color={place.openNow ? 'success' : 'danger'}>
                {place.openNow ? 'Open' : 'Closed'}
              </Text>
            )}
          </Column>
        </DrivingText>
      }
      onPress={onPress}
    />
  );
}

/** The places that match what has been typed so far. The last list stays until the next is in. */
export function PlaceResults({ text, onPick }: { text: string; onPick: (place: Place) => void }) {
  // In a moving car, rows that reordered by distance would slip from under the finger.
  const [near] = useState(useHere());
  const query = useEndpoint(
    'searchPlaces',
    { query: { q: text, ...near } },
    { placeholderData: useIsOnline() ? keepPreviousData : undefined },
  );
  return (
    <Loaded query={query}>
      {({ places }) =>
        places.length === 0 ? (
          <EmptyState
            icon={IconMapSearch}
            title="Nothing found"
            message="Try a street, a name or a kind of place. Or press and hold a spot on the map."
          />
        ) : (
          <Section>
            {places.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => onPick(place)} />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ facts: { alignItems: 'flex-end' } });
