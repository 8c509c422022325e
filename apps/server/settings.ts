/** Every setting, by its name in the environment. `.env.example` says what each is for. */
import { emailSchema } from '@driver-alert/contract';
import { HAZARD_TYPES, ROAD_WARNING_TYPES } from '@driver-alert/core';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

/** A fault that the host can mend. A command prints its message and no stack. */
export class SetupError extends Error {}

function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : reasonOf(error.cause);
}

/** Opens what a setting names. A failure becomes one line that names the setting. */
export async function blame<Part>(
  setting: string,
  open: () => Part | Promise<Part>,
): Promise<Part> {
  try {
    return await open();
  } catch (error) {
    throw new SetupError(`${setting} can't be used. ${reasonOf(error)}`);
  }
}

const listOf = <Entry extends z.ZodType<unknown, string>>(entry: Entry) =>
  z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(entry))
    .prefault('');

const oneOf = <const Word extends string>(words: Word[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `Expected ${words.join(', ')}`));

const optionalUrl = (example: string) =>
  z.url({ protocol: /^https?$/, error: `Expected an address such as ${example}` }).optional();

const loginUrlRule = (example: string) =>
  `Expected an address such as ${example}, with the user and password percent-encoded`;

const MAILBOX = /^([^<>]*<[^\s<>]+@[^\s<>]+>|[^\s<>]+@[^\s<>]+)$/;

const PUBLIC_URL_RULE = 'Expected an address with no path, such as https://alerts.example.org';

const settingsSchema = z.object({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_URL_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === '/', PUBLIC_URL_RULE)
    .transform((url) => url.origin),
  MODERATOR_EMAILS: listOf(emailSchema),
  DISABLED_HAZARD_TYPES: listOf(oneOf([...HAZARD_TYPES, ...ROAD_WARNING_TYPES])),
  RATE_LIMIT_FACTOR: z.coerce.number('Expected a number above 0').positive().default(1),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges'),
  ),
  METRICS_TOKEN: z.string().min(16, 'Use at least 16 characters').optional(),
  LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

const storageSchema = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\/[^#]*$/, loginUrlRule('postgres://user:password@host/name'))
    .optional(),
});
export type StorageSettings = z.infer<typeof storageSchema>;

const regionSchema = z.object({ REGION_DIR: z.string().default('region') });

const processSchema = z.object({
  ...settingsSchema.shape,
  ...storageSchema.shape,
  ...regionSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Expected a port from 0 to 65535').int().min(0).max(65_535).default(8080),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: loginUrlRule('smtps://user:password@mail.example.org'),
  }),
  MAIL_FROM: z.string().regex(MAILBOX, 'Expected alerts@example.org, or Name <alerts@example.org>'),
  WEATHER_URL: optionalUrl('https://api.met.no/weatherapi/locationforecast/2.0/compact'),
  CHAT_URL: optionalUrl('http://localhost:11434/v1'),
  CHAT_MODEL: z.string().default('default'),
  CHAT_API_KEY: z.string().optional(),
});

/** A blank setting counts as absent. The error has one line for each setting that is wrong. */
const reader =
  <Values>(schema: z.ZodType<Values>) =>
  (environment: Environment): Values => {
    const given: Environment = Object.fromEntries(
      Object.entries(environment).map(([name, text]) => [name, text?.trim() || undefined]),
    );
    const result = schema.safeParse(given);
    if (result.success) return result.data;
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return given[name] === undefined ? `${name} is not set.` : `${name} is wrong. ${message}.`;
    });
    throw new SetupError([...new Set(lines)].join('\n'));
  };

/** What `createServer` needs. */
export const readSettings = reader(settingsSchema);
/** Where the users' data is. */
export const readStorageSettings = reader(storageSchema);
/** Where the region is. */
export const readRegionSettings = reader(regionSchema);
/** All that the production server needs. */
export const readProcessSettings = reader(processSchema);
