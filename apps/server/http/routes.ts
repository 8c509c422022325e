import {
  endpoints,
  refusalSchema,
  type ApiReply,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type ParsedRequestOf,
  type User,
} from '@driver-alert/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { DEFAULT_REQUESTS_PER_MINUTE, REQUESTS_PER_MINUTE, scaledLimit } from '../limits';
import { Refusal, signedOut } from '../refusal';
import type { Settings } from '../settings';
import { Serialized } from './serialized';

/** Who is asking. */
export interface Caller extends Pick<User, 'id' | 'role'> {
  sessionId: string;
}

export type Authenticate = (token: string) => Promise<Caller | undefined>;

type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  user: E['access'] extends 'guest' ? null : Caller;
  request: FastifyRequest;
};

type Answer<Name extends EndpointName> = ApiReply<Name> | Serialized;

/** Serves an endpoint of the contract: its access rule, rate limit and schemas come with it. */
export type BindRoute = <Name extends EndpointName>(
  name: Name,
  handler: (call: Call<Endpoints[Name]>) => Answer<Name> | Promise<Answer<Name>>,
) => void;

const MAP_LAYERS: EndpointName[] = ['listHazards', 'listItems', 'listBusinesses'];

export const DONE = { ok: true } as const;

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

const schemaOf = (name: string, endpoint: Endpoint): FastifySchema => ({
  operationId: name,
  summary: endpoint.summary,
  security: endpoint.access === 'guest' ? [] : [{ session: [] }],
  ...(endpoint.params && { params: endpoint.params }),
  ...(endpoint.query && { querystring: endpoint.query }),
  ...(endpoint.body && { body: endpoint.body }),
  response: { 200: endpoint.reply, default: refusalSchema },
});

export function routeBinder(
  app: FastifyInstance,
  settings: Settings,
  authenticate: Authenticate,
): BindRoute {
  app.decorateRequest('caller', null);

  return (name, handler) => {
    const endpoint: Endpoint = endpoints[name];
    const isOpen = endpoint.access === 'guest';

    // Runs before the body is read, so a stranger's upload costs nothing.
    async function admit(request: FastifyRequest) {
      const token = bearerToken(request);
      const caller = token === undefined ? undefined : await authenticate(token);
      if (!caller) throw signedOut();
      if (endpoint.access === 'moderator' && caller.role !== 'moderator') {
        throw new Refusal('forbidden', 'Only a moderator can do this.');
      }
      request.setDecorator('caller', caller);
    }

    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(name, endpoint),
      // A map layer compresses its own replies, and keeps them so.
      ...(MAP_LAYERS.includes(name) && { compress: false }),
      onRequest: isOpen ? [] : [admit],
      config: {
        rateLimit: {
          max: scaledLimit(REQUESTS_PER_MINUTE[name] ?? DEFAULT_REQUESTS_PER_MINUTE, settings),
          ...(!isOpen && { keyGenerator: (request: FastifyRequest) => callerOf(request).id }),
        },
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const call = { params, query, body, request, user: callerOf(request) };
        const answer = await handler(call as unknown as Parameters<typeof handler>[0]);
        reply.header('cache-control', 'no-store');
        return answer instanceof Serialized ? answer.bodyFor(reply) : answer;
      },
    });
  };
}
