import { expect } from '@playwright/test';
import type { Phone } from './town';

/** The map shifts as a sheet closes, so a tap made just then may miss its pin. */
export const openHazardSheet = (phone: Phone) =>
  expect(async () => {
    if (!(await phone.button('Flag this report').isVisible())) await phone.tapPin('hazards');
    await expect(phone.button('Flag this report')).toBeVisible({ timeout: 2000 });
  }).toPass();
