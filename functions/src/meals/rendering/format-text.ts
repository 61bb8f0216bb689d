export function formatMinutes(minutes: number): string {
  if (minutes < 0.75) return '30 seconds';
  const wholeMinutes = Math.round(minutes);
  return wholeMinutes === 1 ? '1 minute' : `${wholeMinutes} minutes`;
}

/** Oven dials in Fahrenheit have steps of 25 degrees. */
export function formatTemperature(celsius: number): string {
  const fahrenheit = Math.round((celsius * 1.8 + 32) / 25) * 25;
  return `${celsius} °C / ${fahrenheit} °F`;
}

/** Removes the gaps that omitted segments leave, and capitalizes each sentence. */
export function formatSentences(text: string): string {
  return text
    .replace(/ {2,}/g, ' ')
    .trim()
    .replace(/(?:^|\. )[a-z]/g, (start) => start.toUpperCase());
}
