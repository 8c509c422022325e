/** What tests of a drive do again and again. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const alertBanner = ({ page }) => page.getByRole('region', { name: 'Hazard alert' });
export const maneuverCard = ({ page }) => page.getByRole('region', { name: 'Next maneuver' });
export const routeCards = ({ page }) => page.getByRole('radio');

export const linesAbout = async (phone, words: RegExp) =>
  (await phone.spoken()).filter((line) => words.test(line));

export async function reportAt(person, type, { lat, lng }, headingDeg = 0) {
  const body = { id: randomUUID(), type, lat, lng, headingDeg };
  return (await person.call('reportHazard', { body })).hazard;
}

export async function searchFor(phone, text: string, result: string | RegExp = text) {
  await phone.page.getByLabel('Search places and addresses').fill(text);
  await phone.page.getByRole('button', { name: result }).first().click();
}

export async function showRoutesTo(phone, text: string, result?: string | RegExp) {
  await phone.tap('Where to?');
  await searchFor(phone, text, result);
}

export async function navigateTo(phone, text: string) {
  await showRoutesTo(phone, text);
  await phone.tap('Start');
  await expect(maneuverCard(phone)).toBeVisible();
}
