/** What the screens last loaded stays on the phone, and shows after a start with no signal. */
import { QueryObserver, type DataTag, type QueryKey } from '@tanstack/react-query';
import { endpointQuery } from './queries';
import type { Scope } from './scope';

const OWN_LISTS = ['getMyBusiness', 'listMyItems', 'listMyReports', 'listNotices'] as const;

/** `select` picks the part of the data that is worth keeping. */
export function keepReply<Data>(
  { queries, stored }: Scope,
  queryKey: DataTag<QueryKey, Data, Error>,
  select?: (data: Data) => Data,
): void {
  const store = stored<{ data?: Data }>(`reply.${String(queryKey[0])}`, 1, {});
  const observer = new QueryObserver<Data>(queries, {
    queryKey,
    select,
    enabled: false,
    initialData: store.getState().data,
    initialDataUpdatedAt: 0,
    notifyOnChangeProps: ['data'],
  });
  // It goes with its query, which signing out clears.
  observer.subscribe(({ data }) => store.setState({ data }));
}

export function keepOwnLists(scope: Scope): void {
  for (const name of OWN_LISTS) keepReply(scope, endpointQuery(scope.api, name, {}).queryKey);
}
