/** What the dev panel and its server say to each other. */
import type { LatLng } from '@driver-alert/core';

export const PANEL_PATH = '/panel';

export interface PanelWorld {
  townName: string;
  timeZone: string;
  demoDrive: LatLng[];
  clockOffsetMs: number;
  /** Newest first. `code` is empty in a mail that signs nobody in. */
  mails: { number: number; to: string; subject: string; text: string; code: string }[];
}
