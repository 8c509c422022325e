import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readProcessSettings } from '@driver-alert/server/settings';
import { expect, test } from 'vitest';

const example = readFileSync('.env.example', 'utf8');
const required = parseEnv(example);

test('.env.example starts a server as it is, and shows a good value for every setting', () => {
  expect(readProcessSettings(required)).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXIES: [] });

  const all = parseEnv(example.replace(/^#(?=\w+=)/gm, ''));
  const names = readFileSync('apps/server/settings.ts', 'utf8').match(/\b[A-Z_]+(?=: )/g);
  expect(Object.keys(all).sort()).toEqual(names.sort());
  expect(readProcessSettings(all).MODERATOR_EMAILS).toHaveLength(2);
});

test('what .env.example calls a default is one', () => {
  const defaults = example.split(/^## /m).find((part) => part.startsWith('Defaults'));
  const given = parseEnv(defaults.match(/(?<=^#)\w+=.*/gm).join('\n'));
  expect(readProcessSettings({ ...required, ...given })).toEqual(readProcessSettings(required));
});

test('each missing or blank setting gets a line', () => {
  expect(() => readProcessSettings({ SMTP_URL: ' ' })).toThrow(
    'PUBLIC_URL is not set.\nSMTP_URL is not set.\nMAIL_FROM is not set.',
  );
});

test.for([
  ['PUBLIC_URL', 'alerts.example.org'],
  ['PUBLIC_URL', 'https://example.org/secret'],
  ['PORT', 'secret'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:secret@host/name'],
  ['DATABASE_URL', 'postgres://user:secret#1@host/name'],
  ['SMTP_URL', 'user:secret@mail.example.org'],
  ['SMTP_URL', 'smtp://user:secret#1@mail.example.org'],
  ['MAIL_FROM', 'Alerts'],
  ['MAIL_FROM', 'Alerts <alerts@example.org'],
  ['MODERATOR_EMAILS', 'ana@example.org, ben'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['RATE_LIMIT_FACTOR', '1,5'],
  ['TRUSTED_PROXIES', 'true'],
  ['DISABLED_HAZARD_TYPES', 'cameras'],
  ['METRICS_TOKEN', 'secret'],
])('%s=%s gets one line, which does not repeat the value', ([name, value]) => {
  const line = new RegExp(`^${name} is wrong\\. (?!.*secret).+$`);
  expect(() => readProcessSettings({ ...required, [name]: value })).toThrow(line);
});

test('a setting is taken as people write it', () => {
  const settings = readProcessSettings({
    ...required,
    PUBLIC_URL: ' https://Alerts.Example.org/ \r',
    MODERATOR_EMAILS: 'Ana@Example.org; ben@example.org,',
    LOG_LEVEL: 'WARN',
  });
  expect(settings).toMatchObject({
    PUBLIC_URL: 'https://alerts.example.org',
    MODERATOR_EMAILS: ['ana@example.org', 'ben@example.org'],
    LOG_LEVEL: 'warn',
  });
});
