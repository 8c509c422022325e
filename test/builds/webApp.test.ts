/** The web app as it ships, on the browser's real adapters and with no simulated phone. */
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { movePoint } from '@driver-alert/core';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createMovableClock } from '../../dev/clock';
import { exportWeb, PHONE_APP_DIR } from '../../dev/expo';
import { openGateway } from '../../dev/gateway';
import { openDevTown } from '../../dev/town';
import { renderFrugally } from '../browser/support/frugalRendering';
import { createMapShelf, SMALL_TOWN } from '../browser/support/maps';
import { CHROMIUM } from '../support/chromium';

const webAppDir = join(PHONE_APP_DIR, '.expo/web-app');
const PATIENTLY = { timeout: 30_000 };
let town, page, at, ana;

const tap = (name) => page.getByRole('button', { name, exact: true }).click();

beforeAll(async () => {
  await exportWeb(PHONE_APP_DIR, webAppDir);

  const maps = createMapShelf();
  const map = await maps.open(SMALL_TOWN);
  const gateway = await openGateway('127.0.0.1', 0);
  const url = `http://127.0.0.1:${gateway.port}`;
  const clock = createMovableClock();
  town = await openDevTown({ url, clock, webAppDir, region: map.region, databaseFile: ':memory:' });
  gateway.route(() => town.app);
  at = map.at;
  ana = await town.signIn('Ana');

  const browser = await chromium.launch(CHROMIUM);
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 800 },
    permissions: ['geolocation'],
  });
  page = await context.newPage();
  await moveTo(at('A'));
  await page.addInitScript(renderFrugally);
  await page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(utterance.text);
      utterance.dispatchEvent(new Event('end'));
    };
  });
  await page.goto('/');
  await page.getByLabel(/e-mail/i).fill(ana.email);
  await page.keyboard.press('Enter');
  const codeField = page.getByLabel(/code/i);
  await codeField.waitFor();
  await codeField.fill(town.mailbox.lastCode(ana.email));
  await page.keyboard.press('Enter');

  return async () => {
    for (const part of [browser, gateway, town, maps]) await part.close();
    rmSync(webAppDir, { recursive: true });
  };
});

const moveTo = ({ lat, lng }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

test("a report is filed at the browser's position, also with the network cut", async () => {
  await tap('Report');
  await page.context().setOffline(true);
  await tap('Pothole');
  await page.getByText(/^Offline/).waitFor();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.call('listMyReports', {})).reports, PATIENTLY)
    .toMatchObject([{ hazard: { type: 'pothole', ...at('A') } }]);
});

test("a hazard ahead is spoken by the browser's voice", async () => {
  const { call } = await town.signIn('Bruno');
  const crash = { id: randomUUID(), type: 'crash', ...movePoint(at('A'), 700, 0), headingDeg: 0 };
  await call('reportHazard', { body: crash });
  let drivenM = 0;
  const driveOn = async () => {
    await moveTo(movePoint(at('A'), (drivenM += 20), 0));
    return page.evaluate(() => window.spoken.join());
  };
  await expect.poll(driveOn, { ...PATIENTLY, interval: 1000 }).toContain('Crash ahead');
});

test("a draft's photo is shrunk, outlives a reload, and is uploaded", async () => {
  const create = { width: 4000, height: 3000, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await tap('Market');
  await tap('+ Sell');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(/library/i)]);
  await chooser.setFiles({ name: 'desk.png', mimeType: 'image/png', buffer });
  await page.getByLabel('Title').fill('Oak desk');
  await page.getByLabel(/^Price/).fill('25');
  await page.getByRole('radio', { name: 'Furniture' }).click();
  const isShrunk = () => document.querySelector('img[src^="blob:"]')?.naturalWidth === 1600;
  await page.waitForFunction(isShrunk);

  await page.reload();
  await page.waitForFunction(isShrunk);
  await tap('Publish');
  await expect
    .poll(async () => (await ana.call('listMyItems', {})).items, PATIENTLY)
    .toMatchObject([{ title: 'Oak desk', photoUrls: [expect.any(String)] }]);
});

test('a second tab takes over from the first, and sends the report that waited there', async () => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await tap('Report');
  await page.context().setOffline(true);
  await tap('Police');
  await page.getByText('1 report waiting').waitFor();

  const second = await page.context().newPage();
  await second.addInitScript(renderFrugally);
  await second.goto('/');
  await page.getByText('open in another tab').waitFor();
  await second.getByText('1 report waiting').waitFor();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.call('listMyReports', {})).reports[0].hazard.type, PATIENTLY)
    .toBe('police');
});
