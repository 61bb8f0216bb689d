function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "4:05", or "1:04:05" from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}
