export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toIsoTime = (timeMs: number): string => new Date(timeMs).toISOString();

/** "8 min", "1 h 5 min". Never under a minute: "0 min" would read as having arrived. */
export function formatDuration(durationS: number): string {
  const totalMin = Math.max(1, Math.round(durationS / 60));
  const [hours, minutes] = [Math.floor(totalMin / 60), totalMin % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "5 min ago". Written out because Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  const days = Math.floor(ageMs / DAY_MS);
  return days === 1 ? '1 day ago' : `${days} days ago`;
}
