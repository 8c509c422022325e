/** `npm run replay`: prints one JSON line for each effect of a recorded drive. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { readGpx } from './gpx';
import { replay } from './replay';
import { hazardsFile, itemsFile, routesFile } from './replies';

const USAGE = 'Usage: npm run replay -- DRIVE.gpx [--route FILE] [--hazards FILE] [--items FILE]';

function reasonOf(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  if (!issue) return (error as Error).message.replace(/\s+/g, ' ');
  return [z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': ');
}

function read<Content>(path: string, parse: (text: string) => Content): Content {
  try {
    return parse(new TextDecoder().decode(readFileSync(path)));
  } catch (cause) {
    throw new Error(`${path}: ${reasonOf(cause)}`, { cause });
  }
}

const readReply = <Content>(path: string | undefined, schema: z.ZodType<Content>) =>
  path === undefined ? undefined : read(path, (text) => schema.parse(JSON.parse(text)));

function readInputs() {
  const file = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { route: file, hazards: file, items: file, help: { type: 'boolean' } },
  });
  const [track] = positionals;
  if (values.help || track === undefined || positionals.length > 1) throw new Error(USAGE);
  return {
    fixes: read(track, readGpx),
    plan: readReply(values.route, routesFile),
    hazards: readReply(values.hazards, hazardsFile),
    items: readReply(values.items, itemsFile),
  };
}

try {
  const { fixes, ...surroundings } = readInputs();
  for (const { fix, effect } of replay(fixes, surroundings)) {
    const { kind, ...details } = effect;
    console.log(JSON.stringify({ fix, effect: kind, ...details }));
  }
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
}
