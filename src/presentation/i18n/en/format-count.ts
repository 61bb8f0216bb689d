export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 item", "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
