/** HH:MM:SS, rounded down. Hours can exceed 24. */
export function formatDuration(durationS: number): string {
  return [durationS / 3600, (durationS / 60) % 60, durationS % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
