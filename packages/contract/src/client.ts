import { SECOND_MS } from '@driver-alert/core';
import { endpoints, type ApiReply, type ApiRequest, type EndpointName } from './api';
import type { Endpoint } from './endpoint';
import { refusalSchema, type RefusalCode } from './refusal';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** The server answered, and said no. */
export class RefusedError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No answer came in time, or one that was not our server's. The write may have been made. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super("The server can't be reached.", { cause });
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof RefusedError && error.code === code;

export interface Connection {
  serverUrl: string;
  token?: string | undefined;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type Client = <Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: CallOptions,
) => Promise<ApiReply<Name>>;

interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  form?: FormData;
}

function pathOf(endpoint: Endpoint, { params, query }: AnyRequest): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  if (!endpoint.query) return path;
  const pairs = Object.entries(endpoint.query.encode(query) as Record<string, string | undefined>);
  const given = pairs.filter((pair): pair is [string, string] => pair[1] !== undefined);
  return `${path}?${new URLSearchParams(given).toString()}`;
}

/** Calls an endpoint by name. It throws `RefusedError` or `UnreachableError`. */
export function createClient({ serverUrl, token, fetch }: Connection): Client {
  return async (name, request, { signal, timeoutMs = REQUEST_TIMEOUT_MS } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    const { body, form } = request as AnyRequest;
    const url = serverUrl + pathOf(endpoint, request);

    // React Native's AbortSignal has neither `timeout` nor `any`.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(url, {
        method: endpoint.method,
        headers: {
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: form ?? JSON.stringify(body),
        signal: controller.signal,
      });
      const json = await response.json();
      if (response.ok) return endpoint.reply.parse(json) as ApiReply<typeof name>;
      const { error } = refusalSchema.parse(json);
      throw new RefusedError(response.status, error.code, error.message);
    } catch (error) {
      throw error instanceof RefusedError ? error : new UnreachableError(error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };
}
