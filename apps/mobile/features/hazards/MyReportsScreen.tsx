import type { OwnReport } from '@driver-alert/contract';
import { formatAge, HAZARD_KINDS, type HazardType } from '@driver-alert/core';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useStore } from 'zustand';
import { useAccount, useEndpoint, useNowMs, writesTo } from '../../runtime';
import { EmptyState, ListRow, RowList, Screen, SymbolDisc, Tag } from '../../ui';
import { describeConfirms } from './words';

const STATES = {
  queued: { label: 'Waiting', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Ended', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'danger' },
} as const;

interface ReportRowProps {
  type: HazardType;
  detail: string;
  state: keyof typeof STATES;
}

function ReportRow({ type, detail, state }: ReportRowProps) {
  return (
    <ListRow
      title={HAZARD_KINDS[type].label}
      detail={detail}
      leading={<SymbolDisc symbol={HAZARD_KINDS[type]} />}
      trailing={<Tag {...STATES[state]} />}
    />
  );
}

function detailOf({ createdAt, hazard }: OwnReport, nowMs: number): string {
  const age = `Reported ${formatAge(nowMs - Date.parse(createdAt))}`;
  return hazard.confirmCount > 0 ? `${age}\n${describeConfirms(hazard)}` : age;
}

export function MyReportsScreen() {
  const pending = useStore(useAccount().outbox.store, (outbox) => outbox.pending);
  const queued = writesTo('reportHazard', pending);
  const query = useEndpoint('listMyReports', {});
  const nowMs = useNowMs();

  const rows: (ReportRowProps & { id: string })[] = [
    ...queued.map(({ id, request }) => ({
      id: `queued ${id}`,
      type: request.body.type,
      detail: 'Not sent yet',
      state: 'queued' as const,
    })),
    ...(query.data?.reports ?? []).map((report) => ({
      id: report.id,
      type: report.hazard.type,
      detail: detailOf(report, nowMs),
      state: report.hazard.state,
    })),
  ];

  return (
    <Screen title="My reports" layout="plain">
      <RowList
        query={query}
        rows={rows}
        renderRow={(row) => <ReportRow {...row} />}
        empty={
          <EmptyState
            icon={IconAlertTriangle}
            title="No reports yet"
            message="See something on the road? Tap Report on the map to warn the drivers behind you."
          />
        }
      />
    </Screen>
  );
}
