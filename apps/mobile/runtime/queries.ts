import {
  RefusedError,
  type ApiReply,
  type ApiRequest,
  type Client,
  type EndpointName,
} from '@driver-alert/contract';
import { focusManager, onlineManager, QueryClient, queryOptions } from '@tanstack/react-query';
import type { DeviceServices } from '../device';

export function createQueries({ network, foreground }: DeviceServices): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.online.get());
    return network.online.subscribe(setOnline);
  });
  focusManager.setEventListener(foreground.subscribe);
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && !(error instanceof RefusedError) },
      // Waiting for the network is the outbox's job.
      mutations: { networkMode: 'always' },
    },
  });
}

/** One request as a query. Its key is `[name, request]`. */
export const endpointQuery = <Name extends EndpointName>(
  api: Client,
  name: Name,
  request: ApiRequest<Name>,
) =>
  queryOptions<ApiReply<Name>>({
    queryKey: [name, request],
    queryFn: ({ signal }) => api(name, request, { signal }),
  });
