import { SECOND_MS } from '@driver-alert/core';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useEndpoint, useNowMs } from '../../runtime';
import { CARD_SPACING, EmptyState, NotLoaded, Screen, Segmented } from '../../ui';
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
      <FlatList
        data={query.data?.cases}
        keyExtractor={({ targetType, targetId }) => targetType + targetId}
        renderItem={({ item }) => <CaseCard subject={item} nowMs={nowMs} />}
        initialNumToRender={CARDS_ON_SCREEN}
        ListHeaderComponent={
          <Segmented label="Cases" options={STATUSES} value={status} onChange={setStatus} />
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={IconShieldCheck}
              title={status === 'open' ? 'Nothing to review' : 'No decisions yet'}
            />
          ) : (
            <NotLoaded query={query} />
          )
        }
        contentContainerStyle={CARD_SPACING}
      />
    </Screen>
  );
}
