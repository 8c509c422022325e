import { clientFrameSchema, endpoints, refusalSchema } from '@driver-alert/contract';
import { openPlaces, openRouter } from '@driver-alert/maps';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { drawMap } from '../../packages/maps/test/support/drawMap';
import { bent, fitting } from './support/bending';
import { ON_POSTGRES } from './support/databases';
import { photoForm } from './support/market';
import { dump, furnish, tableNames } from './support/scene';
import { openSocket } from './support/socket';
import { CENTRE, fixedRegion } from './support/standIns';
import { sharedTown } from './support/town';

const RUNS = { numRuns: 30, endOnFailure: true };

/** The real router and search, without their threads, which take seconds to start. */
async function realRegionParts() {
  const { dir, manifest } = await drawMap({
    drawing: 'A---B---C',
    ways: { ABC: { highway: 'primary', name: 'Main Street' } },
    nodes: { B: { amenity: 'fuel' } },
    origin: CENTRE,
  });
  const region = { ...fixedRegion, places: openPlaces(dir, manifest.locality) };
  return { region, routing: openRouter(dir, manifest.locality) };
}

const town = await sharedTown({ servers: 1, parts: await realRegionParts() });
const { app } = town.servers[0];
const { owner, ...things } = await furnish(town);
const { paths } = (await app.inject('/openapi.json')).json();

// A refused sign-in code counts as a try, and a timed job may note its turn at any moment.
const tables = (await tableNames(town.db)).filter((name) => !/^(signInCodes|jobs)$/.test(name));
const allRows = sql.join(
  tables.map((name) => sql`select t::text from ${sql.table(name)} t`),
  sql` union `,
);
const contents = async () =>
  ON_POSTGRES ? (await sql`${allRows} order by 1`.execute(town.db)).rows : dump(town.db, tables);

function hintsFor(path: string) {
  const anyId = fc.oneof(fc.constantFrom(...Object.values(things).map(({ id }) => id)), fc.uuid());
  const mostly = (value) => fc.oneof({ arbitrary: fc.constant(value), weight: 4 }, anyId);
  const subject = things[/item|business|conversation|hazard/.exec(path)?.[0] ?? 'pest'];
  const around = (degrees) => fc.integer({ min: -99, max: 99 }).map((step) => degrees + step / 1e4);
  const photoUrl = fc.constant(things.item.photoUrls[0]);
  const fields = {
    uuid: anyId,
    id: fc.oneof(fc.uuid(), anyId),
    'date-time': fc.constant(things.item.createdAt),
    itemId: mostly(things.item.id),
    targetId: mostly(things.item.id),
    lat: around(CENTRE.lat),
    lng: around(CENTRE.lng),
    email: fc.constant(owner.email),
    currency: fc.constantFrom('USD', 'jpy', 'XXX'),
    priceCents: fc.nat(10_000),
    open: fc.constantFrom('00:00', '09:00'),
    close: fc.constantFrom('17:00', '24:00'),
    photoUrl,
    photoUrls: fc.array(photoUrl, { minLength: 1, maxLength: 2 }),
  };
  const number = fc.nat(2000);
  const parameters = {
    ...fields,
    ...{
      radiusM: number,
      minPriceCents: number,
      maxPriceCents: number,
      before: number,
      after: number,
    },
    ...{ z: fc.constant(14), x: number, y: number },
    id: mostly(subject.id),
    bbox: fc.constant('-74.1,40.6,-73.9,40.8'),
  };
  return { fields, parameters };
}

const json = (value) => ({ type: 'application/json', bytes: JSON.stringify(value) });
const rubbish = fc.record({
  type: fc.constantFrom('application/json', 'text/plain', 'multipart/form-data', 'image/jpeg', ';'),
  bytes: fc.oneof(fc.json({ maxDepth: 1 }), fc.uint8Array().map(Buffer.from)),
});
const form = new Response(photoForm());
const upload = Buffer.from(await form.arrayBuffer());
const damagedUpload = fc.tuple(fc.nat(upload.length - 1), fc.boolean()).map(([at, isCut]) => ({
  type: form.headers.get('content-type'),
  bytes: isCut ? upload.subarray(0, at) : Buffer.from(upload).fill(0, at, at + 1),
}));

function requestsTo(path: string, { parameters = [], requestBody }) {
  const hints = hintsFor(path);
  const values = fc.record(
    Object.fromEntries(
      parameters.map(({ name, schema }) => [name, fitting(schema, hints.parameters, name)]),
    ),
    { requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name) },
  );
  if (!requestBody) return fc.record({ values: bent(values) });
  const schema = requestBody.content['application/json']?.schema;
  const body = schema ? bent(fitting(schema, hints.fields)).map(json) : damagedUpload;
  return fc.record({
    values: fc.oneof({ arbitrary: values, weight: 4 }, bent(values)),
    body: fc.oneof({ arbitrary: body, weight: 9 }, rubbish),
  });
}

function send(method: string, path: string, { values, body }) {
  const texts = Object.entries(values ?? {}).flatMap(([name, value]) =>
    [value].flat().map((each) => [name, typeof each === 'string' ? each : JSON.stringify(each)]),
  );
  const query = new URLSearchParams(texts);
  const url = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(query.get(name)));
  const headers = {
    authorization: `Bearer ${owner.token}`,
    ...(body && { 'content-type': body.type }),
  };
  return app.inject({ method, url: `${url}?${query}`, headers, body: body?.bytes });
}

/** What ends the session takes no input, and what deletes comes last. */
const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [method, path, operation]),
  )
  .filter(([, , { operationId }]) => !['signOut', 'deleteMe'].includes(operationId))
  .sort(([a], [b]) => Number(a === 'delete') - Number(b === 'delete'));

test.for(operations)(
  '%s %s answers any input, or refuses it and changes nothing',
  async ([method, path, operation]) => {
    const takesInput = operation.parameters || operation.requestBody;
    let before = await contents();
    await fc.assert(
      fc.asyncProperty(requestsTo(path, operation), async (request) => {
        const reply = await send(method, path, request);
        expect(reply.statusCode, reply.body).toBeLessThan(500);
        const after = method === 'get' ? before : await contents();
        if (reply.statusCode >= 400) {
          refusalSchema.parse(reply.json());
          expect(after).toEqual(before);
        } else endpoints[operation.operationId]?.reply.parse(reply.json());
        before = after;
      }),
      takesInput ? { ...RUNS, seed: operation.summary.length } : { numRuns: 2 },
    );
  },
);

test('a socket answers any frame, or closes with a reason', async () => {
  const hints = { token: fc.constant(owner.token) };
  const frames = bent(fitting(z.toJSONSchema(clientFrameSchema), hints)).map(json);
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.oneof(frames, frames, rubbish), async (isGreeted, frame) => {
      const socket = isGreeted ? await owner.listen() : await openSocket(town.url);
      socket.raw.send(frame.bytes ?? '', { binary: false });
      const outcome = await socket.flush().then(
        ({ type }) => type,
        () => socket.closed,
      );
      // The close codes for broken text, a broken rule and too large a frame.
      expect(['pong', 1007, 1008, 1009, 4401]).toContain(outcome);
      socket.raw.terminate();
    }),
    RUNS,
  );
});
