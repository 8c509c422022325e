import { formatDuration, isOnTheWay, type OfferedPlace } from '@driver-alert/core';
import { View } from 'react-native';
import { useAccount, useFormatDistance } from '../../runtime';
import { Column, radius, space, Tag, Text, themedStyles, touch, Touchable } from '../../ui';

const NUMBER_DP = 40;

/** The places that were read aloud, under the same numbers. */
export function PlaceChoices({ places }: { places: OfferedPlace[] }) {
  const styles = useStyles();
  const { assistant } = useAccount();
  const formatDistance = useFormatDistance();
  return (
    <View>
      {places.map((place, at) => (
        <Touchable key={place.id} onPress={() => assistant.choose(place)} style={styles.row}>
          <View style={styles.number}>
            <Text variant="title" color="onAccent">
              {at + 1}
            </Text>
          </View>
          <Column grow>
            <Text variant="headline" numberOfLines={1}>
              {place.name}
            </Text>
            {!!place.detail && (
              <Text variant="detail" color="muted" numberOfLines={1}>
                {place.detail}
              </Text>
            )}
          </Column>
          <View style={styles.figures}>
            <Text variant="headline">{formatDistance(place.distanceM)}</Text>
            {place.openNow === false ? (
              <Tag label="Closed" tone="danger" />
            ) : (
              place.detourS !== undefined && (
                <Text variant="detail" color="muted">
                  {isOnTheWay(place.detourS) ? 'On the way' : `+${formatDuration(place.detourS)}`}
                </Text>
              )
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: touch.driving,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  number: {
    minWidth: NUMBER_DP,
    minHeight: NUMBER_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  figures: { alignItems: 'flex-end' },
}));
