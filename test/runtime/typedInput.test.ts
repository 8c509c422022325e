import {
  appLink,
  readSignInLink,
  serverUrlSchema,
} from '@driver-alert/mobile/features/account/signInLink';
import { findPostalCode } from '@driver-alert/mobile/features/permissions/postalCodes';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { expect, test } from 'vitest';

test.each([
  ['drive.example.org', 'https://drive.example.org'],
  [' Drive.Example.org/ ', 'https://drive.example.org'],
  ['https://drive.example.org/sign-in#email=a', 'https://drive.example.org'],
  ['drive.example.org:8443', 'https://drive.example.org:8443'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['', undefined],
  ['my town', undefined],
  ['drive,example,org', undefined],
  ['ftp://drive.example.org', undefined],
])('the server address "%s" reads as %s', (typed, url) => {
  expect(serverUrlSchema.safeParse(typed).data).toBe(url);
});

test('a sign-in link comes through the router whole, in a browser and on a phone', () => {
  const link = { email: 'ana+car@example.org', code: 'ABCD2345', server: 'https://a.example.org' };
  const fragment = new URLSearchParams(link).toString();
  expect(readSignInLink({ '#': fragment })).toEqual(link);
  expect(readSignInLink({ '#': decodeURIComponent(fragment) })).toEqual(link);

  const onPhone = new URL(extractExpoPathFromURL([], appLink(link)), 'file:');
  expect(onPhone.pathname).toBe('/sign-in');
  expect(readSignInLink(Object.fromEntries(onPhone.searchParams))).toEqual(link);
});

test.each([
  undefined,
  '',
  'email=ana@example.org',
  'email=%&code=%',
  'email=a@example.org&code=A&server=file:///a',
])('the fragment %s is no sign-in link', (fragment) =>
  expect(readSignInLink({ '#': fragment })).toBeUndefined(),
);

const TOWN_CODES = [
  { code: 'NP20 1AA', lat: 51.58, lng: -2.99 },
  { code: '4000-322', lat: 41.14, lng: -8.61 },
  { code: '11201', lat: -34.9, lng: -56.18 },
];
const loadUsTable = async () => '11201,40.69,-73.99\n90210,34.09,-118.41';

test.each([
  ['90210', 34.09],
  [' 90210-1234 ', 34.09],
  ['np201aa', 51.58],
  ['4000 322', 41.14],
  ['11201', -34.9],
  ['9021', undefined],
  ['.....', undefined],
  ['', undefined],
])('the postal code "%s" lies at latitude %s', async (typed, lat) => {
  expect((await findPostalCode(typed, TOWN_CODES, loadUsTable))?.lat).toBe(lat);
});
