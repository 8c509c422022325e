import { MAX_UTTERANCE_LENGTH } from '@driver-alert/core';

/** The limits that a client has to know. Request rates are the server's own affair. */
export const LIMITS = {
  queryLength: 200,
  messageLength: 2000,
  questionLength: MAX_UTTERANCE_LENGTH,
  reasonLength: 500,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  /** Cells that one `bbox` may touch: enough for any box of 3° by 3°. */
  bboxCells: 10_000,
  watchedCells: 128,
} as const;
