/** Splits a comma-separated list from a data file. */
export function splitList(list: string | undefined): string[] {
  return list === undefined ? [] : list.split(',').map((entry) => entry.trim());
}
