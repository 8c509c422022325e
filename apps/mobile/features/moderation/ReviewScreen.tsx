import { SECOND_MS } from '@driver-alert/core';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useState } from 'react';
import { useEndpoint, useNowMs } from '../../runtime';
import { Column, EmptyState, RowList, Screen, Segmented, space } from '../../ui';
import { CaseCard } from './CaseCard';

/** New flags come in, and other moderators take cases off. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

const CARDS_ON_SCREEN = 4;

const STATUSES = [
  { value: 'open', label: 'Waiting' },
  { value: 'decided', label: 'Decided' },
] as const;

/** The moderators' queue: one card for each flagged thing. */
export function ReviewScreen() {
  const [status, setStatus] = useState<'open' | 'decided'>('open');
  const query = useEndpoint(
    'listCases',
    { query: { status } },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const nowMs = useNowMs();
  return (
    <Screen title="Moderation" layout="cards">
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented label="Cases" options={STATUSES} value={status} onChange={setStatus} />
      </Column>
      <RowList
        key={status}
        query={query}
        rows={query.data?.cases}
        keyExtractor={({ targetType, targetId }) => targetType + targetId}
        renderRow={(subject) => <CaseCard subject={subject} nowMs={nowMs} />}
        initialNumToRender={CARDS_ON_SCREEN}
        empty={
          <EmptyState
            icon={IconShieldCheck}
            title={status === 'open' ? 'Nothing to review' : 'No decisions yet'}
          />
        }
        contentContainerStyle={{ gap: space.lg, padding: space.lg, paddingTop: space.sm }}
      />
    </Screen>
  );
}
