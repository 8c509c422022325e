import { distanceBetweenM, formatAge, HAZARD_KINDS } from '@driver-alert/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { partIn, useAccount, useFormatDistance, useHere, useNowMs } from '../../runtime';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  IconButton,
  Row,
  Sheet,
  space,
  SymbolDisc,
  Tag,
} from '../../ui';
import { closeMapSheet, useClosesWhen } from '../map';
import { showFlagSheet } from '../moderation';
import { describeConfirms, describeExpiry } from './words';

function Votes({ id }: { id: string }) {
  const { reports } = useAccount();
  const part = useStore(reports.own, (own) => partIn(own, id));
  if (part === 'reported') return <Banner text="You reported this" icon={IconCheck} />;
  if (part === 'voted') return <Banner text="Thanks for your vote" icon={IconCheck} />;
  return (
    <ButtonRow>
      <Button
        label="Still there"
        kind="secondary"
        driving
        style={styles.vote}
        onPress={() => reports.vote(id, 'still_there')}
      />
      <Button
        label="Gone"
        kind="neutral"
        driving
        style={styles.vote}
        onPress={() => reports.vote(id, 'gone')}
      />
    </ButtonRow>
  );
}

/** Follows its hazard as others vote, and closes when the hazard ends. */
export function HazardSheet({ id }: { id: string }) {
  const { nearby } = useAccount();
  const hazard = useStore(nearby.hazards, ({ things }) => things.find((each) => each.id === id));
  const nowMs = useNowMs();
  const here = useHere();
  const formatDistance = useFormatDistance();
  useClosesWhen(!hazard);
  if (!hazard) return null;

  const kind = HAZARD_KINDS[hazard.type];
  const age = formatAge(nowMs - Date.parse(hazard.createdAt));
  return (
    <Sheet
      title={kind.label}
      subtitle={`${formatDistance(distanceBetweenM(here, hazard))} away · ${age}`}
      leading={<SymbolDisc symbol={kind} size={48} />}
      driving
      onClose={closeMapSheet}
    >
      <Row gap="sm" wrap>
        <Tag label={describeExpiry(hazard, nowMs)} icon={IconClock} />
        <Tag
          label={describeConfirms(hazard)}
          tone={hazard.confirmCount > 0 ? 'success' : 'neutral'}
        />
        {hazard.goneCount > 0 && <Tag label={`${hazard.goneCount} voted gone`} tone="warning" />}
      </Row>
      <Row gap="sm">
        <Column grow>
          <Votes id={id} />
        </Column>
        <IconButton
          label="Flag this report"
          icon={IconFlag}
          onPress={() => showFlagSheet({ targetType: 'report', targetId: id })}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ vote: { paddingHorizontal: space.md } });
