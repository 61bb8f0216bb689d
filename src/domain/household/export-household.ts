import type { HouseholdRows } from './collections';

const EXPORT_FORMAT_VERSION = 1;

export function createHouseholdExport(rows: HouseholdRows, now: Date): { fileName: string; json: string } {
  const { profile, inventory, recipes, favorites, plan, shopping } = rows;
  const exportedAt = now.toISOString();
  const content = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    profile: profile[0] ?? null,
    inventory,
    recipes,
    favorites,
    plan,
    shopping,
  };

  // The time keeps a second export from colliding with the first; colons are invalid in file names.
  return {
    fileName: `rummage-${exportedAt.slice(0, 19).replace(/:/g, '-')}.json`,
    json: JSON.stringify(content, null, 2),
  };
}
