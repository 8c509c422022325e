import { SECOND_MS } from '@driver-alert/core';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useState } from 'react';
import { useEndpoint, useNowMs } from '../../runtime';
import { EmptyState, Loaded, Screen, Segmented } from '../../ui';
import { CaseCard } from './CaseCard';

/** New flags come in, and other moderators take cases off. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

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
    <Screen title="Moderation">
      <Segmented label="Cases" options={STATUSES} value={status} onChange={setStatus} />
      <Loaded query={query}>
        {({ cases }) =>
          cases.length === 0 ? (
            <EmptyState
              icon={IconShieldCheck}
              title={status === 'open' ? 'Nothing to review' : 'No decisions yet'}
            />
          ) : (
            cases.map((each) => (
              <CaseCard key={each.targetType + each.targetId} subject={each} nowMs={nowMs} />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
