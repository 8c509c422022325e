import type { Business } from '@driver-alert/contract';
import {
  businessStatus,
  describeNextChange,
  isOpenAt,
  joinAtMidnight,
  wallClockAt,
} from '@driver-alert/core';
import IconBroadcast from '@tabler/icons-react-native/IconBroadcast';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useDevice, useNowMs } from '../../runtime';
import { ControlRow, Icon, ListRow, radius, Row, Tag, Text, Touchable } from '../../ui';
import { Photo, viewPhotos } from '../photos';
import { describeDay, describePositionAge, describeStatus, WEEK } from './words';

interface FactsProps {
  business: Business;
}

export function StatusTags({ business }: FactsProps) {
  const nowMs = useNowMs();
  const { lastPositionAt, trackingOn } = business;
  const status = businessStatus(business, nowMs);
  const isOpen = isOpenAt(business, nowMs);
  const say = (what: typeof status) => describeStatus(what, lastPositionAt, nowMs);
  return (
    <Row gap="sm" wrap>
      {status === 'serving' && !isOpen ? (
        <Tag label="Outside hours" />
      ) : (
        <Tag label={say(isOpen ? 'open' : 'closed')} tone={isOpen ? 'success' : 'danger'} />
      )}
      {status === 'serving' && <Tag label={say(status)} tone="success" icon={IconCheck} />}
      {lastPositionAt !== null &&
        (trackingOn && status !== 'stale' ? (
          <Tag
            label={`Live · ${describePositionAge(lastPositionAt, nowMs)}`}
            tone="accent"
            icon={IconBroadcast}
          />
        ) : (
          <Tag label={say('stale')} icon={IconClock} />
        ))}
    </Row>
  );
}

/** A press shows it whole, but not over the road. */
export function BusinessPhoto({ business: { photoUrl, name } }: FactsProps) {
  const isOnTrip = useStore(useAccount().drive.trip, ({ isOn }) => isOn);
  if (photoUrl === null) return null;
  const photo = <Photo url={photoUrl} label={`Photo of ${name}`} style={styles.photo} />;
  return isOnTrip ? photo : <Touchable onPress={() => viewPhotos([photoUrl])}>{photo}</Touchable>;
}

function Week({ business }: FactsProps) {
  const { locale } = useDevice();
  const today = wallClockAt(business.timeZone, useNowMs()).day;
  const openings = joinAtMidnight(business.hours);
  return (
    <ControlRow>
      {WEEK.map(({ day, name }) => {
        const look =
          day === today
            ? ({ variant: 'label' } as const)
            : ({ variant: 'detail', color: 'muted' } as const);
        return (
          <Row key={day} wrap style={styles.day}>
            <Text {...look}>{name}</Text>
            <Text {...look} tabular style={styles.times}>
              {describeDay(openings, day, locale)}
            </Text>
          </Row>
        );
      })}
    </ControlRow>
  );
}

/** When it next opens or closes, which unfolds into the whole week, and where it is. */
export function FactRows({ business }: FactsProps) {
  const { locale } = useDevice();
  const nowMs = useNowMs();
  const [showsWeek, setShowsWeek] = useState(false);
  return (
    <>
      <ListRow
        title={describeNextChange(business, nowMs, locale)}
        aria-expanded={showsWeek}
        icon={IconClock}
        trailing={
          <Icon icon={showsWeek ? IconChevronUp : IconChevronDown} size={20} color="outline" />
        }
        onPress={() => setShowsWeek(!showsWeek)}
      />
      {showsWeek && <Week business={business} />}
      {business.address !== '' && <ListRow title={business.address} icon={IconMapPin} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2.6, borderRadius: radius.md },
  day: { alignItems: 'flex-start' },
  times: { flexGrow: 1, textAlign: 'right' },
});
