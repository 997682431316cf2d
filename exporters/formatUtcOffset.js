/** Returns "-05:00" for -300. */
export function formatUtcOffset(utcOffsetMinutes) {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return `${sign}${hours}:${minutes}`;
}
