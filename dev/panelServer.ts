import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { build } from 'esbuild';
import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Demo } from './demo/content';
import { placeHazards } from './demo/hazards';
import { DEV_APP_DIR } from './expo';
import { codeIn } from './mailbox';
import { PANEL_PATH, type PanelWorld } from './panelApi';
import type { DevTown } from './town';

const SHOWN_MAILS = 5;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Driver Alert</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${PANEL_PATH}/main.css">
<body>
<script type="module" src="${PANEL_PATH}/main.js"></script>`;

/** `/` is the panel in a tab, and the app in the panel's frame. */
export const isForPanel = ({ url = '', headers }: IncomingMessage): boolean =>
  url === '/' ? headers['sec-fetch-dest'] === 'document' : url.startsWith(PANEL_PATH);

interface PanelParts {
  town: DevTown;
  demo: Demo;
  timeZone: string;
  onClockMoved: () => void;
}

export async function createPanelServer(parts: PanelParts): Promise<FastifyInstance> {
  const { town, demo, timeZone, onClockMoved } = parts;
  const app = fastify();

  const { outputFiles } = await build({
    entryPoints: [join(DEV_APP_DIR, 'panel/main.tsx')],
    outdir: PANEL_PATH,
    bundle: true,
    format: 'esm',
    jsx: 'automatic',
    minify: true,
    write: false,
  });
  for (const [extension, type] of [
    ['js', 'text/javascript'],
    ['css', 'text/css'],
  ] as const) {
    const file = outputFiles.find(({ path }) => path.endsWith(extension));
    app.get(`${PANEL_PATH}/main.${extension}`, (_, reply) => reply.type(type).send(file?.text));
  }
  for (const path of ['/', PANEL_PATH]) {
    app.get(path, (_, reply) => reply.type('text/html').send(PAGE));
  }

  const world = (): PanelWorld => ({
    townName: demo.town.name,
    timeZone,
    demoDrive: demo.drive,
    clockOffsetMs: town.clock.offsetMs(),
    mails: town.mailbox.mails
      .map((mail, number) => ({ ...mail, number, code: codeIn(mail.text) }))
      .slice(-SHOWN_MAILS)
      .reverse(),
  });
  app.get(`${PANEL_PATH}/world`, world);

  app.post(`${PANEL_PATH}/code`, async ({ body }) => {
    const { name } = z.object({ name: z.string() }).parse(body);
    await town.signIn(name);
    return town.requestCode(name);
  });

  app.post(`${PANEL_PATH}/clock`, async ({ body }) => {
    town.clock.advance(z.object({ byMs: z.int().positive() }).parse(body).byMs);
    onClockMoved();
    await town.runDueJobs();
    return world();
  });

  app.post(`${PANEL_PATH}/hazards`, () => placeHazards(demo).then(world));

  await app.ready();
  return app;
}
